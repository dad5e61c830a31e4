import { selectSubtitle } from "../Database/Subtitles";
import type { CountryCode } from "../Model/Country";
import { saveSubtitle } from "../Services/Keywords/saveSubtitle";
import { useServiceMutation } from "./useServiceMutation";
import { useStoredData } from "./useStoredData";

/** In the order of `appIds`, with an empty string for an app that has no stored subtitle. */
export const useSubtitles = (appIds: readonly string[], country: CountryCode): string[] =>
  useStoredData(["subtitles"], ["subtitles", appIds, country], ({ database }) =>
    appIds.map((appId) => selectSubtitle(database, appId, country)?.text ?? ""),
  );

export const useSaveSubtitle = () => useServiceMutation(saveSubtitle);
