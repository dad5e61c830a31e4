import type { StorePlatform } from "./Platform";

export const OVERALL_CATEGORY_ID = 36;
export const GAMES_CATEGORY_ID = 6014;

const CATEGORIES = [
  { id: OVERALL_CATEGORY_ID, name: "Overall", hasMacChart: true },
  { id: 6018, name: "Books", hasMacChart: false },
  { id: 6000, name: "Business", hasMacChart: true },
  { id: 6026, name: "Developer Tools", hasMacChart: true },
  { id: 6017, name: "Education", hasMacChart: true },
  { id: 6016, name: "Entertainment", hasMacChart: true },
  { id: 6015, name: "Finance", hasMacChart: true },
  { id: 6023, name: "Food & Drink", hasMacChart: false },
  { id: GAMES_CATEGORY_ID, name: "Games", hasMacChart: true },
  { id: 6027, name: "Graphics & Design", hasMacChart: true },
  { id: 6013, name: "Health & Fitness", hasMacChart: true },
  { id: 6012, name: "Lifestyle", hasMacChart: true },
  { id: 6021, name: "Magazines & Newspapers", hasMacChart: false },
  { id: 6020, name: "Medical", hasMacChart: true },
  { id: 6011, name: "Music", hasMacChart: true },
  { id: 6010, name: "Navigation", hasMacChart: false },
  { id: 6009, name: "News", hasMacChart: true },
  { id: 6008, name: "Photo & Video", hasMacChart: true },
  { id: 6007, name: "Productivity", hasMacChart: true },
  { id: 6006, name: "Reference", hasMacChart: true },
  { id: 6024, name: "Shopping", hasMacChart: false },
  { id: 6005, name: "Social Networking", hasMacChart: true },
  { id: 6004, name: "Sports", hasMacChart: true },
  { id: 6003, name: "Travel", hasMacChart: true },
  { id: 6002, name: "Utilities", hasMacChart: true },
  { id: 6001, name: "Weather", hasMacChart: true },
];

/** Subgenres have iPhone and iPad charts only. The App Store no longer lists the ones that are not browsable. */
const GAME_SUBGENRES = [
  { id: 7001, name: "Action", isBrowsable: true },
  { id: 7002, name: "Adventure", isBrowsable: true },
  { id: 7003, name: "Casual", isBrowsable: true },
  { id: 7004, name: "Board", isBrowsable: true },
  { id: 7005, name: "Card", isBrowsable: true },
  { id: 7006, name: "Casino", isBrowsable: true },
  { id: 7007, name: "Dice", isBrowsable: false },
  { id: 7008, name: "Educational", isBrowsable: false },
  { id: 7009, name: "Family", isBrowsable: true },
  { id: 7011, name: "Music", isBrowsable: true },
  { id: 7012, name: "Puzzle", isBrowsable: true },
  { id: 7013, name: "Racing", isBrowsable: true },
  { id: 7014, name: "Roleplaying", isBrowsable: true },
  { id: 7015, name: "Simulation", isBrowsable: true },
  { id: 7016, name: "Sports", isBrowsable: true },
  { id: 7017, name: "Strategy", isBrowsable: true },
  { id: 7018, name: "Trivia", isBrowsable: true },
  { id: 7019, name: "Word", isBrowsable: true },
];

// The suffix separates the Music and Sports subgenres from the categories of the same name.
const CATEGORY_NAMES = new Map([
  ...CATEGORIES.map(({ id, name }) => [id, name] as const),
  ...GAME_SUBGENRES.map(({ id, name }) => [id, `${name} Games`] as const),
]);

export const getCategoryName = (categoryId: number): string => CATEGORY_NAMES.get(categoryId) ?? "Other";

/** For a table column: "Puzzle" for "Puzzle Games", "Health" for "Health & Fitness". */
export const getShortCategoryName = (categoryId: number): string => getCategoryName(categoryId).replace(/ .*/, "");

export const isGameSubgenre = (categoryId: number): boolean => GAME_SUBGENRES.some(({ id }) => id === categoryId);

/** Overall and the categories with a chart on `platform`: 26 on iPhone and iPad. */
export const listCategoryIds = (platform: StorePlatform): number[] =>
  CATEGORIES.filter(({ hasMacChart }) => platform !== "mac" || hasMacChart).map(({ id }) => id);

export const listBrowsableSubgenreIds = (platform: StorePlatform): number[] =>
  platform === "mac" ? [] : GAME_SUBGENRES.filter(({ isBrowsable }) => isBrowsable).map(({ id }) => id);

/** Apple answers an unknown genre id with the Overall chart, so only ids that pass this check are requested. */
export const hasCategoryChart = (categoryId: number, platform: StorePlatform): boolean =>
  listCategoryIds(platform).includes(categoryId) || (platform !== "mac" && isGameSubgenre(categoryId));
