export const PAGE_MARGIN = 16;
export const GAP = 12;
export const CARD_PADDING = 14;
export const CARD_RADIUS = 16;
export const PILL_RADIUS = 999;
export const TOUCH_TARGET = 44;
/** The space between a focused field and the keyboard, which holds the hint or error under the field. */
export const KEYBOARD_CLEARANCE = 56;

/** Keeps content to a readable, centred column on a tablet. */
export const CONTENT_COLUMN = { width: "100%", maxWidth: 720, alignSelf: "center" } as const;
