import type { CountryCode } from "../../src/Model/Country";
import type { StorePlatform } from "../../src/Model/Platform";
import { FEATURED_APP_IDS as IDS } from "./FeaturedAppIds";

type RankScript = {
  /** The rank in the primary category on day 0. The app never charts in a country that is not listed. */
  ranks: Partial<Record<StorePlatform, Record<CountryCode, number>>>;
  /** Keyframes, oldest first. The offset is added to the rank of day 0; day -0.125 is the previous publication. */
  trend: [day: number, rankOffset: number][];
};

/** Parses "GB:3 US:8". */
const parseRanks = (text: string): Record<CountryCode, number> =>
  Object.fromEntries(text.split(" ").map((pair) => [pair.slice(0, 2), Number(pair.slice(3))]));

/** The first country of each platform follows the trend exactly; the others follow a scaled copy of it. */
export const RANK_SCRIPTS: Partial<Record<string, RankScript>> = {
  [IDS.nimbus]: {
    ranks: {
      iphone: parseRanks(
        "GB:3 NZ:2 SE:6 US:8 AU:9 CA:14 DE:21 NL:24 IE:17 FR:33 JP:47 ZA:29 SG:38 AE:42 ES:58 IN:66 MX:74 " +
          "IS:12 EE:19 CL:27 CZ:31 HR:35 LT:22 GR:44 RO:52 KE:26 HU:48 SI:16 UY:40 NG:55",
      ),
      ipad: parseRanks("US:12 GB:7 SE:11 AU:15 CA:22 NZ:6 DE:34 FR:51"),
      mac: parseRanks("US:3 GB:2 CA:5 DE:9 AU:4 SE:7 FR:16 JP:24"),
    },
    trend: [
      [-90, 68],
      [-60, 61],
      [-56, 47],
      [-44, 53],
      [-30, 43],
      [-24, 44],
      [-15, 25],
      [-11, 24],
      [-7, 12],
      [-3, 8],
      [-1, 5],
      [-0.125, 5],
      [0, 0],
      [6, 0],
      [30, 9],
    ],
  },
  [IDS.radarLoop]: {
    ranks: {
      iphone: parseRanks("GB:14 US:14 DE:2 AT:3 CH:6 FR:11 CA:19 SE:23 AU:27 NL:9 JP:38 IT:31 PL:44"),
      ipad: parseRanks("US:9 GB:12 DE:3 FR:18"),
    },
    trend: [
      [-90, -3],
      [-55, -9],
      [-30, -7],
      [-24, -3],
      [-17, -9],
      [-10, 0],
      [-0.125, -1],
      [0, 0],
      [30, -6],
    ],
  },
  [IDS.sundial]: {
    ranks: { iphone: parseRanks("GB:27 US:27 CA:21 AU:12 SE:35 ES:8 IT:15 FR:42 DE:56 CN:63") },
    trend: [
      [-90, -12],
      [-30, -5],
      [-18, -4],
      [-9, 1],
      [-0.125, -2],
      [0, 0],
      [30, 8],
    ],
  },
  [IDS.tidewise]: {
    ranks: { iphone: parseRanks("NZ:31 IE:44 PT:52 AU:61 NO:78"), ipad: parseRanks("NZ:24 AU:44") },
    trend: [
      [-90, 14],
      [0, 0],
    ],
  },
  [IDS.gust]: {
    ranks: {
      iphone: parseRanks("GB:36 FI:1 SE:13 NO:9 DK:11 NL:18 DE:29 FR:25 CA:64 US:82"),
      ipad: parseRanks("FI:2 GB:41"),
    },
    trend: [
      [-90, 30],
      [-30, 19],
      [-18, 11],
      [-8, 9],
      [-5, 2],
      [-0.125, 3],
      [0, 0],
      [30, -12],
    ],
  },
  [IDS.drizzle]: {
    ranks: { iphone: parseRanks("GB:49 IE:22 US:53 NL:36 CA:47 SE:59 DE:71 JP:68"), ipad: parseRanks("US:67 GB:38") },
    trend: [
      [-90, -27],
      [-30, -19],
      [-16, -14],
      [-10, -5],
      [-0.125, -3],
      [0, 0],
      [30, 17],
    ],
  },
  [IDS.powderReport]: {
    ranks: {
      iphone: parseRanks("GB:1 CH:1 AT:1 FR:4 DE:5 CA:6 IT:7 SE:10 JP:16 US:19"),
      ipad: parseRanks("CH:1 US:26"),
    },
    trend: [
      [-90, 110],
      [-55, 60],
      [-35, 14],
      [-14, 2],
      [-4, 0],
      [30, 1],
    ],
  },
  [IDS.withLongName]: {
    ranks: { iphone: parseRanks("JP:4 TW:37 US:71") },
    trend: [
      [-90, 6],
      [0, 0],
    ],
  },
  [IDS.withoutPrice]: {
    ranks: { iphone: parseRanks("US:44 GB:62 CA:39") },
    trend: [
      [-90, -8],
      [0, 0],
    ],
  },
  [IDS.withoutIcon]: {
    ranks: { iphone: parseRanks("US:35 GB:57 NO:20") },
    trend: [
      [-90, 9],
      [0, 0],
    ],
  },
  [IDS.inkwell]: {
    ranks: {
      mac: parseRanks("DE:19 GB:28 US:34 FR:41 JP:52 AT:23 CH:26 NL:37"),
      ipad: parseRanks("DE:43 GB:58 US:72"),
      iphone: parseRanks("DE:77 AT:64"),
    },
    trend: [
      [-90, 12],
      [-42, 9],
      [-39, -15],
      [-30, -14],
      [-14, -8],
      [-4, -9],
      [-0.125, -4],
      [0, 0],
      [30, 6],
    ],
  },
  [IDS.streakline]: {
    ranks: { iphone: parseRanks("US:46 CA:51 GB:63 AU:57 DE:84 IE:48 NZ:55") },
    trend: [
      [-90, 75],
      [-45, 58],
      [-30, 46],
      [-12, 43],
      [-9, 24],
      [-3, 17],
      [-0.125, 23],
      [0, 0],
      // Enters the Top 50 in Canada, so the first refresh after day 0 posts a notification.
      [0.125, -4],
      [4, -9],
      [30, 28],
    ],
  },
  [IDS.darkframe]: {
    ranks: {
      iphone: parseRanks("US:24 GB:31 DE:27 JP:36 FR:45 CA:18 AU:22 KR:13 CH:9 IT:53 NL:40"),
      ipad: parseRanks("US:11 GB:14 DE:8 JP:19 FR:26"),
    },
    trend: [
      [-90, 21],
      [-48, 24],
      [-45, -8],
      [-33, 6],
      [-17.5, 9],
      [-16, -17],
      [-10, -14],
      [-7, -3],
      [-0.125, 2],
      [0, 0],
      [30, 7],
    ],
  },
  [IDS.tilefall]: {
    ranks: {
      iphone: parseRanks("US:37 GB:22 DE:48 JP:15 FR:64 CA:30 AU:26 KR:83 NL:9 SE:55 BR:140 IT:170 ES:210"),
      ipad: parseRanks("US:18 GB:12 DE:25 JP:33 FR:47"),
    },
    trend: [
      [-90, 120],
      [-40, 55],
      [-20, 18],
      [-0.125, 4],
      [0, 0],
      [30, 11],
    ],
  },
};
