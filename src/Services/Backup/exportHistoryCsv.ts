import kebabCase from "lodash/kebabCase";
import truncate from "lodash/truncate";
import { selectApp } from "../../Database/Apps";
import { selectSeriesStates } from "../../Database/Series";
import { selectSnapshots } from "../../Database/Snapshots";
import { CSV_HEADER, formatCsvRows } from "../../Model/Backup/HistoryCsv";
import { UserError } from "../../Model/Errors";
import type { AppContext } from "../AppContext";
import { shareTextFile } from "./shareTextFile";
import { yieldToEventLoop } from "./yieldToEventLoop";

const MAX_FILE_NAME_PREFIX_LENGTH = 30;

/** Shares the stored snapshots of one app, including those of countries that are no longer tracked. */
export const exportHistoryCsv = async (context: AppContext, appId: string): Promise<void> => {
  const { database } = context;
  const app = selectApp(database, appId);
  const seriesStates = selectSeriesStates(database, appId);
  if (!app || seriesStates.length === 0) throw new UserError("There is no history to export yet.");

  const textParts = [CSV_HEADER];
  for (const { chartId } of seriesStates) {
    await yieldToEventLoop();
    textParts.push(formatCsvRows(app, chartId, selectSnapshots(database, { appId, chartId })));
  }

  const fileNamePrefix = truncate(app.name, { length: MAX_FILE_NAME_PREFIX_LENGTH, omission: "" });
  await shareTextFile(context, {
    baseName: kebabCase(`${fileNamePrefix} ranks`),
    extension: "csv",
    mimeType: "text/csv",
    text: textParts.join(""),
  });
};
