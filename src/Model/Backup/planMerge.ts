import difference from "lodash/difference";
import keyBy from "lodash/keyBy";
import union from "lodash/union";
import { MAX_TRACKED_COUNTRIES, type CountryCode } from "../Country";
import { findFreePosition, type Competitor, type TrackedApp } from "../TrackedApp";
import type { Backup, BackupApp, BackupTracking } from "./BackupFormat";

/** A tracked app on this device. */
type LocalTracking = { app: TrackedApp; competitors: Competitor[] };

type CompetitorLink = BackupTracking["competitors"][number];

/** What a restore does to one tracked app of the backup. */
export type TrackingMerge = {
  /** With its options after the merge. */
  app: TrackedApp;
  isNew: boolean;
  addedLinks: CompetitorLink[];
  /** Over the limit of countries. Their history is restored, but they are not refreshed. */
  skippedCountries: CountryCode[];
  /** Over the limit of competitors. */
  skippedCompetitorNames: string[];
};

export type MergePlan = {
  trackingMerges: TrackingMerge[];
  /** The apps of the backup that are tracked or a competitor after the merge. Their history is restored. */
  apps: BackupApp[];
};

/** Keeps the local alert rules and colour, and adds the platforms and countries of the backup. */
const mergeOptions = (localApp: TrackedApp, tracking: BackupTracking): TrackedApp => ({
  ...localApp,
  trackedPlatforms: union(localApp.trackedPlatforms, tracking.trackedPlatforms),
  countries: union(localApp.countries, tracking.countries).slice(0, MAX_TRACKED_COUNTRIES),
  tracksGrossing: localApp.tracksGrossing || tracking.tracksGrossing,
});

/** Local competitors stay. A link keeps its position when that is free, and is skipped when none is. */
const mergeLinks = (localCompetitors: Competitor[], links: CompetitorLink[]) => {
  const usedPositions = localCompetitors.map(({ position }) => position);
  const addedLinks: CompetitorLink[] = [];
  const skippedAppIds: string[] = [];
  for (const link of links.filter(({ appId }) => !localCompetitors.some(({ id }) => id === appId))) {
    const position = usedPositions.includes(link.position) ? findFreePosition(usedPositions) : link.position;
    if (position === undefined) {
      skippedAppIds.push(link.appId);
    } else {
      usedPositions.push(position);
      addedLinks.push({ ...link, position });
    }
  }
  return { addedLinks, skippedAppIds };
};

/** Decides how `backup` merges into `localTrackings`. The plan only adds: it removes no local choice. */
export const planMerge = (backup: Backup, localTrackings: LocalTracking[]): MergePlan => {
  const backupAppsById = keyBy(backup.apps, "id");
  const localTrackingsById = keyBy(localTrackings, "app.id");

  const trackingMerges = backup.apps.flatMap(({ tracking, changes, series, updatedAt, ...storeApp }) => {
    if (!tracking) return [];
    const { competitors: links, ...options } = tracking;
    const local = localTrackingsById[storeApp.id];
    const app = local ? mergeOptions(local.app, tracking) : { ...storeApp, ...options };
    const { addedLinks, skippedAppIds } = mergeLinks(local?.competitors ?? [], links);
    return {
      app,
      isNew: !local,
      addedLinks,
      skippedCountries: difference(tracking.countries, app.countries),
      skippedCompetitorNames: skippedAppIds.map((appId) => backupAppsById[appId]?.name ?? appId),
    };
  });

  const referencedAppIds = new Set([
    ...localTrackings.flatMap(({ app, competitors }) => [app, ...competitors].map(({ id }) => id)),
    ...trackingMerges.flatMap(({ app, addedLinks }) => [app.id, ...addedLinks.map(({ appId }) => appId)]),
  ]);
  return { trackingMerges, apps: backup.apps.filter(({ id }) => referencedAppIds.has(id)) };
};
