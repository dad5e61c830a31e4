import { act, screen, within } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { Path } from "react-native-svg";
import { insertSnapshots } from "../../src/Database/Snapshots";
import type { ChartId } from "../../src/Model/Chart";
import { getTrackedAppLink } from "../../src/Model/DeepLinks";
import { addCompetitor } from "../../src/Services/Tracking/Competitors";
import { createChartId } from "../fakes/ScriptedCatalog";
import { createDailySnapshots } from "./createDailySnapshots";
import { advanceTime, renderApp } from "./renderApp";
import { runUntilSettled } from "./TestContext";
import { createTrackingScenario, toStoreApp } from "./TrackingScenario";

type DailyRanks = Parameters<typeof createDailySnapshots>[0];

/** Nimbus Weather with one snapshot a day in the US Weather chart. The last of `ranks` is today's, from the store. */
export const createHistoryScenario = async (
  ranks: DailyRanks,
  request?: Parameters<typeof createTrackingScenario>[1],
) => {
  const scenario = await createTrackingScenario(ranks.at(-1) ?? null, request);
  const { context, fakes, catalog, app } = scenario;
  const insertEarlierRanks = (appId: string, dailyRanks: DailyRanks) =>
    insertSnapshots(
      context.database,
      { appId, chartId: createChartId() },
      createDailySnapshots(dailyRanks).slice(0, -1),
    );
  insertEarlierRanks(app.id, ranks);

  return {
    ...scenario,
    /** Call `refreshAfter` next, which stores the last of `competitorRanks`. */
    addRankedCompetitor: async (name: string, competitorRanks: DailyRanks) => {
      const competitor = catalog.addApp({ name });
      catalog.setRank(competitor, competitorRanks.at(-1) ?? null);
      await runUntilSettled(addCompetitor(context, app.id, toStoreApp(competitor)));
      insertEarlierRanks(competitor.id, competitorRanks);
    },
    openHistory: async (chart?: Partial<ChartId>) => {
      fakes.links.initialUrl = getTrackedAppLink(app.id, chart && createChartId(chart));
      await renderApp(fakes);
      await advanceTime(100);
    },
  };
};

export const getRankChart = () => screen.getByLabelText(/^Rank history/);

/** An `x` beyond each edge of the chart. */
export const CHART_EDGES = { left: 0, right: 2000 };

export const tapChart = (x: number) => act(() => fireGestureHandler(getByGestureTestId("chart-tap"), [{ x }]));

export const dragAcrossChart = (fromX: number, toX: number) =>
  act(() => fireGestureHandler(getByGestureTestId("chart-drag"), [{ x: fromX }, { x: fromX }, { x: toX }]));

/** The vertices of each connected run of the drawn lines, in the coordinates of the chart library's surface. */
export const listLinePoints = (): { x: number; y: number }[][] =>
  within(getRankChart())
    .UNSAFE_getAllByType(Path)
    .filter(({ props }) => props.fill === "none")
    .flatMap(({ props }) => (props.d as string).split("M").slice(1))
    .map((run) => [...run.matchAll(/([\d.]+)[ ,]([\d.]+)/g)].map(([, x, y]) => ({ x: Number(x), y: Number(y) })));
