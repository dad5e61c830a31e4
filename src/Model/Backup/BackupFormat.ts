import sum from "lodash/sum";
import uniqBy from "lodash/uniqBy";
import * as z from "zod";
import { ALERT_KINDS } from "../Alert";
import { APP_CHANGE_KINDS } from "../AppChange";
import { chartKeySchema } from "../Chart";
import { countrySchema } from "../Country";
import { PLATFORMS } from "../Platform";
import { MAX_CHART_DEPTH } from "../Rank";
import { settingsSchema } from "../Settings";
import { appIdSchema } from "../StoreApp";
import { subtitleTextSchema } from "../Subtitle";
import { MAX_COMPETITORS, TRACKED_COLOR_COUNT, trackingOptionsSchema } from "../TrackedApp";
import { UNRANKED } from "./SnapshotGroups";

export const BACKUP_FORMAT = "chartcrest-backup";
export const BACKUP_VERSION = 1;

/** A restore holds the whole text and its parsed form in memory. */
export const MAX_BACKUP_BYTE_COUNT = 100_000_000;

/** The year of the first App Store chart. An earlier time is in seconds, and would be pruned as expired. */
const APP_STORE_EPOCH = Date.UTC(2008, 0, 1);
const MAX_TIMESTAMP = Date.UTC(9999, 0, 1);

const timestampSchema = z.int().min(0).max(MAX_TIMESTAMP);
const rankSchema = z.int().min(1).max(MAX_CHART_DEPTH);

/** `z.array` allocates for each element and copies the array, which is too slow for millions of values. */
const createIntegerArraySchema = (min: number, max: number) =>
  z.custom<number[]>(
    (values) =>
      Array.isArray(values) && values.every((value) => Number.isInteger(value) && value >= min && value <= max),
  );

const snapshotGroupSchema = z
  .object({
    depth: rankSchema,
    timeDeltas: createIntegerArraySchema(1, MAX_TIMESTAMP).refine(
      (timeDeltas) => (timeDeltas[0] ?? 0) >= APP_STORE_EPOCH && sum(timeDeltas) <= MAX_TIMESTAMP,
    ),
    ranks: createIntegerArraySchema(UNRANKED, MAX_CHART_DEPTH),
  })
  .refine(({ timeDeltas, ranks }) => ranks.length === timeDeltas.length);

const alertSchema = z.object({
  kind: z.enum(ALERT_KINDS),
  fromRank: rankSchema.nullable(),
  toRank: rankSchema.nullable(),
  depth: rankSchema,
  firedAt: timestampSchema,
  /** Never "pending", which would post a notification after a restore. */
  delivery: z.enum(["posted", "suppressed"]),
  isRead: z.boolean(),
});

const seriesSchema = z.object({
  chart: chartKeySchema,
  refreshedAt: timestampSchema,
  alerts: z.array(alertSchema),
  snapshots: z.array(snapshotGroupSchema),
});

const trackingSchema = trackingOptionsSchema.extend({
  colorIndex: z.int().min(0).lt(TRACKED_COLOR_COUNT),
  createdAt: timestampSchema,
  competitors: z
    .array(z.object({ appId: appIdSchema, position: z.int().min(1).max(MAX_COMPETITORS) }))
    .max(MAX_COMPETITORS),
});

const appSchema = z.object({
  id: appIdSchema,
  name: z.string(),
  seller: z.string(),
  iconUrl: z.string().nullable(),
  platforms: z.array(z.enum(PLATFORMS)),
  categoryId: z.int(),
  subgenreIds: z.array(z.int()),
  price: z.number().nullable(),
  formattedPrice: z.string().nullable(),
  version: z.string().nullable(),
  country: countrySchema,
  updatedAt: timestampSchema,
  /** Null for an app that is only a competitor. */
  tracking: trackingSchema.nullable(),
  changes: z.array(z.object({ kind: z.enum(APP_CHANGE_KINDS), value: z.string(), changedAt: timestampSchema })),
  series: z.array(seriesSchema),
});

export type BackupApp = z.output<typeof appSchema>;
export type BackupTracking = z.output<typeof trackingSchema>;

/** True when the ids are unique and every competitor is another app in `apps`. */
const hasValidReferences = (apps: BackupApp[]): boolean => {
  const appIds = new Set(apps.map(({ id }) => id));
  const hasValidCompetitors = ({ id, tracking }: BackupApp) =>
    tracking === null ||
    (tracking.competitors.every(({ appId }) => appId !== id && appIds.has(appId)) &&
      uniqBy(tracking.competitors, "appId").length === tracking.competitors.length);
  return appIds.size === apps.length && apps.every(hasValidCompetitors);
};

export const backupSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.literal(BACKUP_VERSION),
  createdAt: timestampSchema.min(APP_STORE_EPOCH),
  /** Partial, so that a file written before a setting existed stays valid. */
  settings: settingsSchema.partial(),
  subtitles: z.array(z.object({ appId: appIdSchema, country: countrySchema, text: subtitleTextSchema })),
  apps: z.array(appSchema).refine(hasValidReferences),
});

/** The JSON value in the file. */
export type BackupJson = z.input<typeof backupSchema>;

/** A validated file, with its chart keys parsed. */
export type Backup = z.output<typeof backupSchema>;
