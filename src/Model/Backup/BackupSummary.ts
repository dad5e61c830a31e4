import min from "lodash/min";
import sumBy from "lodash/sumBy";
import type { Backup, BackupApp } from "./BackupFormat";

/** The size of the user's data, on this device or in a backup. */
export type DataSummary = {
  trackedAppCount: number;
  /** Apps that are a competitor and not tracked themselves. */
  competitorCount: number;
  snapshotCount: number;
  alertCount: number;
  subtitleCount: number;
  /** The time of the oldest snapshot, or null without one. */
  firstTakenAt: number | null;
};

const listSnapshotGroups = (apps: BackupApp[]) =>
  apps.flatMap((app) => app.series).flatMap((series) => series.snapshots);

export const countSnapshots = (apps: BackupApp[]): number =>
  sumBy(listSnapshotGroups(apps), ({ ranks }) => ranks.length);

export const summarizeBackup = ({ apps, subtitles }: Backup): DataSummary => {
  const seriesList = apps.flatMap((app) => app.series);
  const trackedAppCount = apps.filter((app) => app.tracking).length;
  return {
    trackedAppCount,
    competitorCount: apps.length - trackedAppCount,
    snapshotCount: countSnapshots(apps),
    // The events of one move count once, as in the Alerts list.
    alertCount: sumBy(seriesList, ({ alerts }) => new Set(alerts.map(({ firedAt }) => firedAt)).size),
    subtitleCount: subtitles.length,
    firstTakenAt: min(listSnapshotGroups(apps).map(({ timeDeltas }) => timeDeltas[0])) ?? null,
  };
};
