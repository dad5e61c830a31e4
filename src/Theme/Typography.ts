/** One family per weight: Android ignores `fontWeight` for fonts loaded at run time. */
export const FONT_FAMILIES = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

/** `maxScale` caps the system text size: large styles have less room to grow than body text. */
export const TEXT_VARIANTS = {
  screenTitle: { fontSize: 30, lineHeight: 38, weight: "bold", maxScale: 1.2 },
  largeNumber: { fontSize: 30, lineHeight: 36, weight: "bold", maxScale: 1.2 },
  number: { fontSize: 24, lineHeight: 30, weight: "bold", maxScale: 1.2 },
  heading: { fontSize: 20, lineHeight: 26, weight: "bold", maxScale: 1.3 },
  title: { fontSize: 16, lineHeight: 22, weight: "semibold", maxScale: 1.6 },
  body: { fontSize: 15, lineHeight: 21, weight: "regular", maxScale: 2 },
  label: { fontSize: 14, lineHeight: 20, weight: "semibold", maxScale: 1.3 },
  caption: { fontSize: 13, lineHeight: 18, weight: "regular", maxScale: 1.6 },
  badge: { fontSize: 12, lineHeight: 16, weight: "semibold", maxScale: 1.3 },
} as const satisfies Record<string, { fontSize: number; lineHeight: number; weight: FontWeight; maxScale: number }>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
