/** The same names as in the small widget's own settings, which app.config.ts declares. */
export const SLOT_NAMES = ["First app", "Second app", "Third app"];
