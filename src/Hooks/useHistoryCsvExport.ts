import { exportHistoryCsv } from "../Services/Backup/exportHistoryCsv";
import { useServiceMutation } from "./useServiceMutation";

/** `mutate(appId)` opens the share sheet with the app's history as a CSV file. */
export const useHistoryCsvExport = () => useServiceMutation(exportHistoryCsv);
