import * as z from "zod";
import type { CountryCode } from "./Country";

/** Longer than the App Store's limit of 30, so that a draft that is still too long can be saved and counted. */
const MAX_SUBTITLE_LENGTH = 255;

/** Pasted text often carries line breaks and padding, which the store does not display. */
export const normalizeSubtitle = (text: string): string => text.replace(/\s+/g, " ").trim();

export const subtitleTextSchema = z
  .string()
  .overwrite(normalizeSubtitle)
  .min(1, "Paste or type the subtitle first.")
  .max(MAX_SUBTITLE_LENGTH, `That is too long for a subtitle. Use ${MAX_SUBTITLE_LENGTH} characters or fewer.`);

/** Apple's lookup has no subtitle field, so the user enters it for each app and storefront. */
export type Subtitle = { appId: string; country: CountryCode; text: string };

/** The message for the user about `text`. Blank text is valid input, and means that there is no subtitle. */
export const findSubtitleError = (text: string): string | undefined =>
  text.trim() === "" ? undefined : subtitleTextSchema.safeParse(text).error?.issues[0]?.message;
