import * as materialIcons from "@mdi/js";

/** `glyph` is an export name of @mdi/js, and `colors` are the start and end of the gradient. */
export type IconDesign = { glyph: string; colors: readonly [string, string] };

/** The length is prime, so a category uses every pair of gradient and glyph before it repeats one. */
export const ICON_GRADIENTS: IconDesign["colors"][] = [
  ["#60A5FA", "#1D4ED8"],
  ["#FB923C", "#DC2626"],
  ["#34D399", "#047857"],
  ["#C084FC", "#7E22CE"],
  ["#FB7185", "#BE123C"],
  ["#38BDF8", "#0E7490"],
  ["#F59E0B", "#B45309"],
  ["#818CF8", "#4338CA"],
  ["#2DD4BF", "#0F766E"],
  ["#F472B6", "#9333EA"],
  ["#1E40AF", "#0F172A"],
  ["#4ADE80", "#15803D"],
  ["#F87171", "#C2410C"],
  ["#22D3EE", "#4F46E5"],
  ["#E879F9", "#A21CAF"],
  ["#FBBF24", "#EA580C"],
  ["#7C3AED", "#312E81"],
  ["#10B981", "#0369A1"],
  ["#F43F5E", "#7C2D92"],
  ["#0EA5E9", "#1E3A8A"],
  ["#84CC16", "#047857"],
  ["#FB923C", "#DB2777"],
  ["#0F766E", "#042F2E"],
];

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
