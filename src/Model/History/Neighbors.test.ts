import range from "lodash/range";
import { listNeighbors } from "./Neighbors";

const entries = range(1, 101).map((rank) => ({ rank, appId: String(rank), name: "", seller: "", iconUrl: null }));

test.each([
  ["in the middle of the chart", "20", [16, 17, 18, 19, 21, 22, 23, 24]],
  ["near the top", "2", [1, 3, 4, 5, 6, 7, 8, 9]],
  ["outside the chart", "999", [93, 94, 95, 96, 97, 98, 99, 100]],
])("lists the eight entries closest to an app %s", (_name, appId, expectedRanks) => {
  expect(listNeighbors(entries, appId).map(({ rank }) => rank)).toEqual(expectedRanks);
});
