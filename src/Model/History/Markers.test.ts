import { TEST_START_TIME as NOW } from "../../../test/support/createDailySnapshots";
import type { AppChange } from "../AppChange";
import { DAY_MS, HOUR_MS } from "../Time";
import { listMarkers } from "./Markers";

const listWeekMarkers = (changes: AppChange[]) => listMarkers(changes, { from: NOW - 7 * DAY_MS, to: NOW });

test("changes on one day share a marker", () => {
  const markers = listWeekMarkers([
    { kind: "version", value: "3.2", changedAt: NOW - HOUR_MS },
    { kind: "price", value: "$2.99", changedAt: NOW },
  ]);

  expect(markers).toEqual([{ time: NOW - HOUR_MS, label: "v3.2 · $2.99" }]);
});

test("a version that starts with a letter gets no prefix", () => {
  expect(listWeekMarkers([{ kind: "version", value: "v4", changedAt: NOW }])[0]?.label).toBe("v4");
});

test("a change before the time axis has no marker", () => {
  expect(listWeekMarkers([{ kind: "version", value: "3.1", changedAt: NOW - 8 * DAY_MS }])).toEqual([]);
});

test("a change earlier on the first day is marked at the start of the time axis", () => {
  const markers = listWeekMarkers([{ kind: "price", value: "Free", changedAt: NOW - 7 * DAY_MS - HOUR_MS }]);

  expect(markers).toEqual([{ time: NOW - 7 * DAY_MS, label: "Free" }]);
});

test("a change later on the last day is marked at the end of the time axis", () => {
  expect(listWeekMarkers([{ kind: "price", value: "Free", changedAt: NOW + HOUR_MS }])[0]?.time).toBe(NOW);
});
