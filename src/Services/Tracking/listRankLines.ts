import { selectCompetitors } from "../../Database/CompetitorLinks";
import { selectSnapshots } from "../../Database/Snapshots";
import { selectTrackedApp } from "../../Database/TrackedApps";
import { getCompetitorColorIndex, getExclusionReason, type RankLine } from "../../Model/History/RankLine";
import type { SeriesId } from "../../Model/Snapshot";
import type { StoreApp } from "../../Model/StoreApp";
import type { AppContext } from "../AppContext";

/**
 * The history of a tracked app and then of its competitors in one chart, from `from` until now.
 * Empty when the app is not tracked.
 */
export const listRankLines = (
  { database, clock }: AppContext,
  { appId, chartId }: SeriesId,
  from: number,
): RankLine[] => {
  const owner = selectTrackedApp(database, appId);
  if (!owner) return [];
  const span = { from, to: clock.getNow() };
  const createLine = (app: StoreApp, colorIndex: number): RankLine => ({
    app: { id: app.id, name: app.name, iconUrl: app.iconUrl },
    colorIndex,
    snapshots: selectSnapshots(database, { appId: app.id, chartId }, span),
    exclusionReason: getExclusionReason(app, chartId),
  });
  const competitorLines = selectCompetitors(database, appId).map((competitor) =>
    createLine(competitor, getCompetitorColorIndex(owner.colorIndex, competitor.position)),
  );
  return [createLine(owner, owner.colorIndex), ...competitorLines];
};
