import type { DemoApp } from "./DemoApp";
import { FEATURED_APP_IDS, type FeaturedAppKey } from "./FeaturedAppIds";
import { FEATURED_DESCRIPTIONS } from "./FeaturedDescriptions";
import { FEATURED_LOCAL_TEXTS } from "./FeaturedLocalTexts";

/** A free weather app for iPhone and iPad unless `fields` says otherwise. */
const createFeaturedApp = (
  key: FeaturedAppKey,
  fields: Pick<DemoApp, "name" | "seller" | "icon" | "version"> & Partial<DemoApp>,
): DemoApp => ({
  id: FEATURED_APP_IDS[key],
  bundleId: `com.example.${key.toLowerCase()}`,
  description: FEATURED_DESCRIPTIONS[key],
  localTexts: FEATURED_LOCAL_TEXTS[key] ?? {},
  platforms: ["iphone", "ipad"],
  categoryId: 6001,
  subgenreIds: [],
  price: 0,
  releases: [],
  ...fields,
});

/** In order of search relevance. */
export const FEATURED_APPS: DemoApp[] = [
  createFeaturedApp("nimbus", {
    name: "Nimbus Weather",
    seller: "Fieldnote Labs",
    icon: { glyph: "mdiWeatherPartlyCloudy", colors: ["#38A8F8", "#2563EB"] },
    platforms: ["iphone", "ipad", "mac"],
    version: "3.0",
    releases: [
      { day: -58, version: "3.1" },
      { day: -13, version: "3.2" },
      { day: 9, version: "3.3" },
    ],
  }),
  createFeaturedApp("radarLoop", {
    name: "RadarLoop: Storm Tracker",
    seller: "Isobar GmbH",
    icon: { glyph: "mdiRadar", colors: ["#14B8A6", "#0F766E"] },
    version: "7.4.1",
  }),
  createFeaturedApp("sundial", {
    name: "Sundial Forecast",
    seller: "Little Owl Studio",
    icon: { glyph: "mdiWhiteBalanceSunny", colors: ["#FBBF24", "#EA580C"] },
    platforms: ["iphone"],
    version: "2.8",
  }),
  createFeaturedApp("tidewise", {
    name: "Tidewise",
    seller: "Harbour Apps",
    icon: { glyph: "mdiWaves", colors: ["#22D3EE", "#0369A1"] },
    version: "1.6",
  }),
  createFeaturedApp("gust", {
    name: "Gust: Wind Maps",
    seller: "Northpeak Oy",
    icon: { glyph: "mdiWeatherWindy", colors: ["#A78BFA", "#6D28D9"] },
    version: "5.2",
  }),
  createFeaturedApp("drizzle", {
    name: "Drizzle Alerts",
    seller: "Paper Kite Ltd",
    icon: { glyph: "mdiUmbrella", colors: ["#F472B6", "#BE185D"] },
    version: "4.0.3",
  }),
  createFeaturedApp("powderReport", {
    name: "Powder Report",
    seller: "Alpenglow AG",
    icon: { glyph: "mdiSnowflake", colors: ["#94A3B8", "#334155"] },
    version: "9.1",
  }),
  createFeaturedApp("withLongName", {
    name: "そらもよう天気予報：雨雲レーダー・台風情報・地震速報・花粉情報・週間天気・洗濯指数がひと目でわかる朝のお出かけ天気アプリ",
    seller: "株式会社そらもよう気象サービス",
    icon: { glyph: "mdiLooks", colors: ["#FB7185", "#7C3AED"] },
    version: "12.3.0",
  }),
  createFeaturedApp("withoutPrice", {
    name: "Skylog Weather Journal",
    seller: "Cirrus & Co.",
    icon: { glyph: "mdiNotebookEdit", colors: ["#84CC16", "#15803D"] },
    price: null,
    version: "1.2",
  }),
  createFeaturedApp("withoutIcon", { name: "Barograph", seller: "Millibar Works", icon: null, version: "2.0" }),
  createFeaturedApp("inkwell", {
    name: "Inkwell Notes",
    seller: "Fieldnote Labs",
    icon: { glyph: "mdiFeather", colors: ["#FB923C", "#C2410C"] },
    platforms: ["iphone", "ipad", "mac"],
    categoryId: 6007,
    version: "4.7",
    releases: [{ day: -41, version: "5.0" }],
  }),
  createFeaturedApp("streakline", {
    name: "Streakline",
    seller: "Fieldnote Labs",
    icon: { glyph: "mdiFire", colors: ["#F87171", "#B91C1C"] },
    platforms: ["iphone"],
    categoryId: 6013,
    version: "1.9",
    releases: [{ day: -11, version: "2.0" }],
  }),
  createFeaturedApp("darkframe", {
    name: "Darkframe: RAW Editor",
    seller: "Silver Halide Co.",
    icon: { glyph: "mdiCameraIris", colors: ["#6366F1", "#1E1B4B"] },
    platforms: ["iphone", "ipad", "mac"],
    categoryId: 6008,
    price: 9.99,
    version: "1.4",
    releases: [
      { day: -47, version: "2.0" },
      { day: -17.5, price: 4.99 },
      { day: -9, price: 9.99 },
    ],
  }),
  createFeaturedApp("tilefall", {
    name: "Tilefall Garden",
    seller: "Mossy Stone Games",
    icon: { glyph: "mdiFlowerTulip", colors: ["#4ADE80", "#0F766E"] },
    categoryId: 6014,
    subgenreIds: [7012, 7003],
    version: "1.12",
  }),
];
