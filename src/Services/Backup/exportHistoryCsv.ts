import kebabCase from "lodash/kebabCase";
import truncate from "lodash/truncate";
import { selectApp } from "../../Database/Apps";
import { selectSeriesStates } from "../../Database/Series";
import { selectSnapshots } from "../../Database/Snapshots";
import { formatHistoryCsv } from "../../Model/Backup/HistoryCsv";
import { UserError } from "../../Model/Errors";
import type { AppContext } from "../AppContext";
import { shareTextFile } from "./shareTextFile";

const MAX_FILE_NAME_PREFIX_LENGTH = 30;

/** Shares the stored snapshots of one app, including those of countries that are no longer tracked. */
export const exportHistoryCsv = async (context: AppContext, appId: string): Promise<void> => {
  const { database } = context;
  const app = selectApp(database, appId);
  const seriesList = selectSeriesStates(database, appId).map(({ chartId }) => ({
    chartId,
    snapshots: selectSnapshots(database, { appId, chartId }),
  }));
  if (!app || seriesList.length === 0) throw new UserError("There is no history to export yet.");

  const fileNamePrefix = truncate(app.name, { length: MAX_FILE_NAME_PREFIX_LENGTH, omission: "" });
  await shareTextFile(context, {
    baseName: kebabCase(`${fileNamePrefix} ranks`),
    extension: "csv",
    mimeType: "text/csv",
    text: formatHistoryCsv(app, seriesList),
  });
};
