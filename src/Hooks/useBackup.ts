import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { selectDataSummary } from "../Database/DataSummary";
import type { Backup } from "../Model/Backup/BackupFormat";
import type { DataSummary } from "../Model/Backup/BackupSummary";
import type { TrackingMerge } from "../Model/Backup/planMerge";
import { shareBackup } from "../Services/Backup/createBackup";
import { getMergePlan } from "../Services/Backup/mergeBackup";
import { pickBackupFile, type BackupFile } from "../Services/Backup/pickBackupFile";
import type { SnapshotProgress } from "../Services/Backup/ProgressReporter";
import { restoreBackup, type RestoreResult } from "../Services/Backup/restoreBackup";
import { useAppContext } from "./useAppContext";
import { useStoredData } from "./useStoredData";

export type { BackupFile, RestoreResult, SnapshotProgress };

// These mutations return their errors for a banner, since a toast is too brief for a message about the user's data.

export const useDataSummary = (): DataSummary =>
  useStoredData(["tracking", "subtitles"], ["dataSummary"], ({ database }) => selectDataSummary(database));

/** `progress` is null unless a backup is being written. */
export const useBackupSharing = () => {
  const context = useAppContext();
  const [progress, setProgress] = useState<SnapshotProgress | null>(null);
  const { mutate, error } = useMutation({
    mutationFn: () => shareBackup(context, setProgress),
    onSettled: () => setProgress(null),
  });
  return { saveBackup: () => mutate(), progress, error };
};

/** `data` is the validated file. It can be large, so the mutation cache does not keep it. */
export const useBackupFilePicker = () => {
  const context = useAppContext();
  return useMutation({ mutationFn: () => pickBackupFile(context), gcTime: 0 });
};

/** What a restore of `backup` would do to each of its tracked apps. */
export const useTrackingMerges = (backup: Backup): TrackingMerge[] =>
  useStoredData(
    ["tracking"],
    ["trackingMerges", backup.createdAt],
    ({ database }) => getMergePlan(database, backup).trackingMerges,
  );

/** `progress` is null unless a restore is running, and `result` is null until one has finished. */
export const useRestore = (backup: Backup) => {
  const context = useAppContext();
  const [progress, setProgress] = useState<SnapshotProgress | null>(null);
  const { mutate, data, error, variables } = useMutation({
    mutationFn: ({ restoresSettings, controller }: { restoresSettings: boolean; controller: AbortController }) =>
      restoreBackup(context, backup, { restoresSettings, signal: controller.signal, onProgress: setProgress }),
    onSuccess: (result) => result && context.haptics.playFeedback("success"),
    onSettled: () => setProgress(null),
    gcTime: 0,
  });
  return {
    startRestore: (restoresSettings: boolean) => mutate({ restoresSettings, controller: new AbortController() }),
    stopRestore: () => variables?.controller.abort(),
    progress,
    result: data ?? null,
    error,
  };
};
