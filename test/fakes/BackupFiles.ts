import range from "lodash/range";
import { BACKUP_FORMAT, BACKUP_VERSION, type BackupJson } from "../../src/Model/Backup/BackupFormat";
import { encodeSnapshots } from "../../src/Model/Backup/SnapshotGroups";
import { getChartKey } from "../../src/Model/Chart";
import { MAX_TRACKED_COUNTRIES, TOP_COUNTRIES } from "../../src/Model/Country";
import { HOUR_MS } from "../../src/Model/Time";
import { DEFAULT_TRACKING_OPTIONS, TRACKED_COLOR_COUNT } from "../../src/Model/TrackedApp";
import { createChartId } from "./ScriptedCatalog";

type AppJson = BackupJson["apps"][number];
type TrackingJson = NonNullable<AppJson["tracking"]>;

const SNAPSHOT_INTERVAL_MS = 3 * HOUR_MS;

/** The iPhone free Weather chart of `country`, with `ranks` three hours apart and the last one at `endAt`. */
export const createSeriesJson = (
  ranks: (number | null)[],
  endAt: number,
  country = "US",
): AppJson["series"][number] => ({
  chart: getChartKey(createChartId({ country })),
  refreshedAt: endAt,
  alerts: [],
  snapshots: encodeSnapshots(
    ranks.map((rank, index) => ({
      takenAt: endAt - (ranks.length - 1 - index) * SNAPSHOT_INTERVAL_MS,
      rank,
      depth: 100,
    })),
  ),
});

/** Tracking on iPhone in the US unless `overrides` says otherwise. */
export const createTrackingJson = (overrides: Partial<TrackingJson> = {}): TrackingJson => ({
  ...DEFAULT_TRACKING_OPTIONS,
  trackedPlatforms: ["iphone"],
  countries: ["US"],
  colorIndex: 0,
  createdAt: 0,
  competitors: [],
  ...overrides,
});

/** A tracked, free iPhone weather app with no history unless `overrides` says otherwise. */
export const createAppJson = (id: string, overrides: Partial<AppJson> = {}): AppJson => ({
  id,
  name: `App ${id}`,
  seller: "Fieldnote Labs",
  iconUrl: null,
  platforms: ["iphone"],
  categoryId: 6001,
  subgenreIds: [],
  price: 0,
  formattedPrice: "Free",
  version: "1.0",
  country: "US",
  updatedAt: 0,
  tracking: createTrackingJson(),
  changes: [],
  series: [],
  ...overrides,
});

export const createBackupText = (apps: AppJson[], overrides: Partial<BackupJson> = {}): string =>
  JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: Date.now(),
    settings: {},
    subtitles: [],
    apps,
    ...overrides,
  } satisfies BackupJson);

/** A backup of app 1 with `competitorIds` at positions from 1, each with one snapshot. */
export const createCompetitorsBackupText = (competitorIds: string[]): string =>
  createBackupText([
    createAppJson("1", {
      tracking: createTrackingJson({
        competitors: competitorIds.map((appId, index) => ({ appId, position: index + 1 })),
      }),
    }),
    ...competitorIds.map((appId) =>
      createAppJson(appId, { tracking: null, series: [createSeriesJson([5], Date.now())] }),
    ),
  ]);

/** Tracked apps with 25,000 snapshots each: 10 countries and 2,500 refreshes that end at `endAt`. */
export const createLargeBackupText = (appCount: number, endAt: number): string => {
  const countries = TOP_COUNTRIES.slice(0, MAX_TRACKED_COUNTRIES);
  const ranks = range(2500).map((index) => (index % 125 < 100 ? (index % 125) + 1 : null));
  const apps = range(appCount).map((index) =>
    createAppJson(String(2_000_000_001 + index), {
      name: `Forecast ${index + 1}`,
      tracking: createTrackingJson({ countries, colorIndex: index % TRACKED_COLOR_COUNT }),
      series: countries.map((country) => createSeriesJson(ranks, endAt, country)),
    }),
  );
  return createBackupText(apps, { createdAt: endAt });
};
