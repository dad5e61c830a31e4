import { getRankBadge } from "./RankBadge";

const US_RANK = { rank: 8, country: "US" };
const GB_RANK = { rank: 3, country: "GB" };

test.each([
  ["the best of the checked countries", [US_RANK, GB_RANK, "loading"], null, { status: "ranked", ...GB_RANK }],
  ["a better rank from a scan", [US_RANK], GB_RANK, { status: "ranked", ...GB_RANK }],
  ["loading until the first country answers", ["loading", null], null, { status: "loading" }],
  ["unranked once the first country answers", [null, "loading"], null, { status: "unranked" }],
  ["failed, not unranked, when a country did not load", [null, "failed"], null, { status: "failed" }],
])("a badge shows %s", (_name, checks, scannedRank, expectedBadge) => {
  expect(getRankBadge(checks, scannedRank)).toEqual(expectedBadge);
});
