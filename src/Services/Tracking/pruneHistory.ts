import { deleteAlertEventsBefore } from "../../Database/AlertEvents";
import { deleteAppChangesBefore } from "../../Database/AppChanges";
import { runInTransaction } from "../../Database/Database";
import { deleteSeriesBefore } from "../../Database/Series";
import { deleteSnapshotsBefore } from "../../Database/Snapshots";
import { HISTORY_RETENTION_MS } from "../../Model/Snapshot";
import type { AppContext } from "../AppContext";

export const pruneHistory = ({ database, clock }: AppContext): void => {
  const cutoff = clock.getNow() - HISTORY_RETENTION_MS;
  runInTransaction(database, () => {
    deleteSeriesBefore(database, cutoff);
    deleteSnapshotsBefore(database, cutoff);
    deleteAlertEventsBefore(database, cutoff);
    deleteAppChangesBefore(database, cutoff);
  });
};
