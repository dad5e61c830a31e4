import minBy from "lodash/minBy";
import type { CountryCode } from "./Country";

export type KnownRank = { rank: number; country: CountryCode };

/** What a search result's badge says about one platform. */
export type RankBadge =
  ({ status: "ranked" } & KnownRank) | { status: "unranked" | "loading" | "failed" | "unavailable" | "unsupported" };

/** The check of one country's category chart: its rank, null when absent from the chart, or how it is pending. */
export type BadgeCheck = KnownRank | null | "loading" | "failed";

/** The first of `checks` is the result's own storefront; the others only improve a badge that is already shown. */
export const getRankBadge = (checks: readonly BadgeCheck[], scannedRank: KnownRank | null): RankBadge => {
  const ranks = [...checks, scannedRank].filter((check) => typeof check === "object" && check !== null);
  const bestRank = minBy(ranks, "rank");
  if (bestRank) return { status: "ranked", rank: bestRank.rank, country: bestRank.country };
  if (checks.includes("failed")) return { status: "failed" };
  return { status: checks[0] === "loading" ? "loading" : "unranked" };
};
