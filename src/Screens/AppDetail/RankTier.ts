export type RankTier = "top10" | "top50" | "ranked";

export const getRankTier = (rank: number): RankTier => {
  if (rank <= 10) return "top10";
  return rank <= 50 ? "top50" : "ranked";
};
