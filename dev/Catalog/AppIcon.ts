import * as materialIcons from "@mdi/js";

/** `glyph` is an export name of @mdi/js, and `colors` are the start and end of the gradient. */
export type IconDesign = { glyph: string; colors: readonly [string, string] };

const GLYPH_PATHS: Partial<Record<string, string>> = materialIcons;

/** A base64 SVG data URI of a white glyph on a gradient. */
export const createIconUrl = ({ glyph, colors: [startColor, endColor] }: IconDesign): string => {
  const path = GLYPH_PATHS[glyph];
  if (!path) throw new Error(`Glyph ${glyph} is not an export of @mdi/js`);
  const svg =
    `<svg xmlns="http://www.w3.org/2000/svg" width="512" height="512" viewBox="-8 -8 40 40">` +
    `<linearGradient id="g" x2=".4" y2="1"><stop stop-color="${startColor}"/>` +
    `<stop offset="1" stop-color="${endColor}"/></linearGradient>` +
    `<path fill="url(#g)" d="M-8-8h40v40H-8z"/><path fill="#fff" d="${path}"/></svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
};
