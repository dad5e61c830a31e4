import { deleteSubtitle, upsertSubtitle } from "../../Database/Subtitles";
import { UserError } from "../../Model/Errors";
import { findSubtitleError, normalizeSubtitle, type Subtitle } from "../../Model/Subtitle";
import type { AppContext } from "../AppContext";

/** A blank `subtitle.text` deletes the stored subtitle. */
export const saveSubtitle = ({ database, dataChanges }: AppContext, subtitle: Subtitle): void => {
  const errorMessage = findSubtitleError(subtitle.text);
  if (errorMessage !== undefined) throw new UserError(errorMessage);
  const text = normalizeSubtitle(subtitle.text);
  if (text === "") deleteSubtitle(database, subtitle.appId, subtitle.country);
  else upsertSubtitle(database, { ...subtitle, text });
  dataChanges.notify("subtitles");
};
