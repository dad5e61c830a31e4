import type { Snapshot } from "../../src/Model/Snapshot";
import { DAY_MS } from "../../src/Model/Time";

/** The time at which every test starts. */
export const TEST_START_TIME = Date.parse("2027-01-10T12:00:00Z");

/** One snapshot a day at noon, ending on January 10. A null rank is unranked, and undefined is a day without data. */
export const createDailySnapshots = (ranks: readonly (number | null | undefined)[]): Snapshot[] =>
  ranks.flatMap((rank, index) =>
    rank === undefined ? [] : { rank, depth: 100, takenAt: TEST_START_TIME - (ranks.length - 1 - index) * DAY_MS },
  );
