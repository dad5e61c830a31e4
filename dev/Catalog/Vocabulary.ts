const splitWords = (text: string): string[] => text.trim().split(/\s+/);

const SIMPLE_BRANDS = splitWords(`
  Alder Amber Anvil Arbor Aspen Badger Basalt Birch Bramble Brook Cairn Cedar Cinder Clover Cobalt Comet Coral Cove
  Cricket Dahlia Dune Egret Elm Ember Fable Fennel Fern Finch Fjord Flint Gale Garnet Ginger Glade Grove Halcyon Hazel
  Heron Holly Ibis Indigo Ivy Jasper Juniper Kelp Kestrel Lagoon Larch Laurel Lichen Linden Lotus Lynx Magpie Maple
  Marlin Meadow Mica Mistral Moss Nectar Nettle Nutmeg Oasis Ochre Olive Onyx Oriole Osprey Otter Pecan Pika Plover
  Poppy Puffin Quartz Quince Raven Reed Ridge Rowan Sable Saffron Sage Sequoia Sorrel Sparrow Spruce Starling Tansy
  Teal Thistle Topaz Tundra Umber Vale Walnut Willow Wren Yarrow Zephyr Zinnia
`);

const BRAND_PREFIXES = splitWords(
  "Bright Clear Swift True Ever North Blue Golden Little Quiet Silver Wild High Fair Bold Amber Copper Merry",
);

const BRAND_SUFFIXES = splitWords("leaf nest fox wick dale lark mint pine loom wren mere");

export const BRANDS = [
  ...SIMPLE_BRANDS,
  ...BRAND_PREFIXES.flatMap((prefix) => BRAND_SUFFIXES.map((suffix) => prefix + suffix)),
];

export const SELLER_SUFFIXES = splitWords("Labs Studio Software Apps Digital Works Inc. LLC Ltd GmbH AB Oy B.V. SAS");

export const NAME_TEMPLATES: ((brand: string, topic: string) => string)[] = [
  (brand, topic) => `${brand} ${topic}`,
  (brand, topic) => `${brand} ${topic}`,
  (brand, topic) => `${brand}: ${topic}`,
  (brand, topic) => `${brand} – ${topic}`,
  (brand, topic) => `${topic} by ${brand}`,
];

type ParagraphTemplate = (brand: string, topic: string) => string;

/** A description takes one template of each group, in order. */
export const APP_PARAGRAPHS: ParagraphTemplate[][] = [
  [
    (brand, topic) => `${brand} is the ${topic} app that opens fast and stays out of your way.`,
    (brand, topic) => `Meet ${brand}, a calm, private ${topic} app made for everyday use.`,
    (brand, topic) => `Looking for a simple ${topic} app? ${brand} has what you need and nothing you don't.`,
  ],
  [
    (_, topic) => `• ${topic} at a glance with Home Screen widgets\n• Works offline\n• Dark mode and large text`,
    (_, topic) => `• ${topic} tools for beginners and experts\n• Smart reminders\n• Sync across your devices`,
    (_, topic) => `• ${topic} history with clear charts\n• Favorites and quick search\n• Share with family`,
  ],
  [
    (brand) => `${brand} needs no account and shows no ads. Your data stays on your device.`,
    (brand) => `${brand} is made by a small independent team. We read every review and update often.`,
    (brand) => `Set up ${brand} in a minute, then make it yours with themes and custom icons.`,
  ],
];

export const GAME_PARAGRAPHS: ParagraphTemplate[][] = [
  [
    (brand, topic) => `${brand} ${topic} is easy to learn and hard to put down.`,
    (brand, topic) => `Welcome to ${brand}, the ${topic} game that fits in a coffee break.`,
  ],
  [
    (_, topic) => `• Hundreds of ${topic} levels\n• A new daily challenge\n• Play offline, anywhere`,
    (_, topic) => `• Weekly ${topic} tournaments\n• Play with friends\n• Unlock new worlds and characters`,
  ],
  [(brand) => `New levels come to ${brand} every month. Can you reach the top of the leaderboard?`],
];

export const LOCAL_DESCRIPTIONS = {
  JP: (brand, topic) =>
    `${brand}は、毎日使えるシンプルな${topic}アプリです。\n\nウィジェットとダークモードに対応。会員登録は不要で、オフラインでも${topic}を使えます。`,
  CN: (brand, topic) =>
    `${brand}是一款简洁好用的${topic}应用。\n\n支持桌面小组件和深色模式，无需注册，离线也能使用${topic}。`,
} satisfies Record<string, ParagraphTemplate>;
