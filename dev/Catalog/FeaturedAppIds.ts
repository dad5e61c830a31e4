/** The apps with written listings and scripted ranks. */
export const FEATURED_APP_IDS = {
  nimbus: "6448201937",
  radarLoop: "1529374086",
  sundial: "1604418725",
  tidewise: "6450937712",
  gust: "1571920463",
  drizzle: "6443158204",
  powderReport: "1487302659",
  inkwell: "1638250194",
  streakline: "6462719830",
  /** Paid, and also on Mac. */
  darkframe: "6471045528",
  /** A free puzzle game. */
  tilefall: "6478362091",
  withoutPrice: "1593846207",
  withoutIcon: "1466120385",
  withLongName: "6455082146",
} as const;

export type FeaturedAppKey = keyof typeof FEATURED_APP_IDS;
