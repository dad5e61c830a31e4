import range from "lodash/range";
import uniq from "lodash/uniq";
import { GAMES_CATEGORY_ID } from "../../src/Model/Category";
import type { StorePlatform } from "../../src/Model/Platform";
import { ICON_GRADIENTS } from "./AppIcon";
import categoryTopics from "./categoryTopics.json";
import type { DemoApp } from "./DemoApp";
import { createSeed, getCyclicItem, sampleItem, sampleUniform } from "./Noise";
import {
  APP_PARAGRAPHS,
  BRANDS,
  GAME_PARAGRAPHS,
  LOCAL_DESCRIPTIONS,
  NAME_TEMPLATES,
  SELLER_SUFFIXES,
} from "./Vocabulary";

type Topic = { name: string; glyph: string; subgenreId?: number };
type Category = { categoryId: number; localNames: Record<keyof typeof LOCAL_DESCRIPTIONS, string>; topics: Topic[] };

const APP_COUNTS = { free: 165, paid: 110 };
const GAME_COUNTS = { free: 700, paid: 200 };
const FIRST_APP_ID = 6_500_000_000;
const PRICES = [0.99, 1.99, 2.99, 2.99, 3.99, 4.99, 6.99, 9.99];

/** Casual, Family, Puzzle, Simulation and Strategy, weighted by repetition. */
const SECONDARY_SUBGENRE_IDS = [7003, 7003, 7009, 7012, 7015, 7017];

const PLATFORM_CYCLE: StorePlatform[][] = [
  ["iphone", "ipad"],
  ["iphone", "ipad", "mac"],
  ["iphone"],
  ["mac"],
  ["iphone", "ipad", "mac"],
  ["iphone", "ipad"],
  ["iphone", "ipad", "mac"],
];

/** Coprime with the length of `BRANDS`, so that a category uses every brand before it repeats one. */
const BRAND_STRIDE = 37;

const createApp = ({ categoryId, localNames, topics }: Category, index: number, isPaid: boolean): DemoApp => {
  const seed = createSeed(`${categoryId}/${index}`);
  const sampleInteger = (sampleIndex: number, limit: number) => Math.floor(sampleUniform(seed, sampleIndex) * limit);
  const brand = getCyclicItem(BRANDS, index * BRAND_STRIDE + categoryId * 53);
  const topic = getCyclicItem(topics, index * 5);
  const paragraphs = categoryId === GAMES_CATEGORY_ID ? GAME_PARAGRAPHS : APP_PARAGRAPHS;
  const id = String(FIRST_APP_ID + (categoryId % 100) * 1_000_000 + index * 1000 + sampleInteger(0, 1000));
  const createLocalText = (country: keyof typeof localNames) => ({
    name: `${brand} - ${localNames[country]}`,
    description: LOCAL_DESCRIPTIONS[country](brand, localNames[country]),
  });

  return {
    id,
    name: sampleItem(NAME_TEMPLATES, seed, 1)(brand, topic.name),
    seller: `${sampleItem(BRANDS, seed, 2)} ${sampleItem(SELLER_SUFFIXES, seed, 3)}`,
    bundleId: `com.example.${brand.toLowerCase()}.app${id}`,
    description: paragraphs
      .map((group, offset) => sampleItem(group, seed, 20 + offset)(brand, topic.name))
      .join("\n\n"),
    platforms: getCyclicItem(PLATFORM_CYCLE, index),
    categoryId,
    subgenreIds: topic.subgenreId ? uniq([topic.subgenreId, sampleItem(SECONDARY_SUBGENRE_IDS, seed, 4)]) : [],
    price: isPaid ? sampleItem(PRICES, seed, 5) : 0,
    version: `${1 + sampleInteger(6, 8)}.${sampleInteger(7, 15)}.${sampleInteger(8, 4)}`,
    icon: { glyph: topic.glyph, colors: getCyclicItem(ICON_GRADIENTS, index + categoryId * 7) },
    localTexts:
      index % 3 === 0 && index < BRANDS.length ? { JP: createLocalText("JP"), CN: createLocalText("CN") } : {},
    releases: [],
  };
};

/** The apps composed from word lists. Within a category the free apps come first, each group by popularity. */
export const GENERATED_APPS: DemoApp[] = categoryTopics.flatMap((category) => {
  const counts = category.categoryId === GAMES_CATEGORY_ID ? GAME_COUNTS : APP_COUNTS;
  return range(counts.free + counts.paid).map((index) => createApp(category, index, index >= counts.free));
});
