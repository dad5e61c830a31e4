import { createSnapshotStaging } from "../../Database/SnapshotStaging";
import type { Backup } from "../../Model/Backup/BackupFormat";
import { countSnapshots } from "../../Model/Backup/BackupSummary";
import { decodeSnapshots } from "../../Model/Backup/SnapshotGroups";
import { HISTORY_RETENTION_MS } from "../../Model/Snapshot";
import type { AppContext } from "../AppContext";
import { mergeBackup, type MergeCounts } from "./mergeBackup";
import { createProgressReporter, type ProgressListener } from "./ProgressReporter";

type RestoreOptions = { restoresSettings: boolean; signal?: AbortSignal; onProgress?: ProgressListener };

export type RestoreResult = MergeCounts & {
  /** Settings are stored outside the database, so they can fail after the merge has committed. */
  didSettingsFail: boolean;
};

const stageAndMerge = async (
  { database, clock }: AppContext,
  backup: Backup,
  { signal, onProgress }: RestoreOptions,
): Promise<MergeCounts | null> => {
  const reportProgress = createProgressReporter(countSnapshots(backup.apps), onProgress);
  const staging = createSnapshotStaging(database);
  try {
    for (const app of backup.apps) {
      for (const series of app.series) {
        const snapshots = decodeSnapshots(series.snapshots);
        staging.stageSnapshots({ appId: app.id, chartId: series.chart }, snapshots);
        await reportProgress(snapshots.length);
        if (signal?.aborted) return null;
      }
    }
    return mergeBackup(database, backup, staging, clock.getNow() - HISTORY_RETENTION_MS);
  } finally {
    staging.dropTable();
  }
};

/** Adds `backup` to the stored data. Resolves to null when `signal` aborts it; that, or an error, changes nothing. */
export const restoreBackup = async (
  context: AppContext,
  backup: Backup,
  options: RestoreOptions,
): Promise<RestoreResult | null> => {
  const { settings, dataChanges } = context;
  const counts = await stageAndMerge(context, backup, options);
  if (!counts) return null;
  dataChanges.notify("tracking");
  dataChanges.notify("subtitles");

  const didSettingsFail = await settings.update(options.restoresSettings ? backup.settings : {}).then(
    () => false,
    () => true,
  );
  return { ...counts, didSettingsFail };
};
