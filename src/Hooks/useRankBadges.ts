import { useQueries, useQueryClient, notifyManager, type QueryFilters } from "@tanstack/react-query";
import uniq from "lodash/uniq";
import { useSyncExternalStore } from "react";
import type { CountryCode } from "../Model/Country";
import type { StorePlatform } from "../Model/Platform";
import { getRankBadge, type BadgeCheck, type RankBadge } from "../Model/RankBadge";
import { hasDownloadChart, type StoreApp } from "../Model/StoreApp";
import { MINUTE_MS } from "../Model/Time";
import { getBestScannedRank, getCategoryRank } from "../Services/Search/BadgeRanks";
import { useAppContext } from "./useAppContext";
import { useStoredData } from "./useStoredData";

const BADGE_STALE_TIME_MS = MINUTE_MS;

export type BadgeScope = {
  /** The countries that were searched. */
  countries: readonly CountryCode[];
  isGlobal: boolean;
  /** False while another screen covers the results, which cancels the queued requests. */
  isActive: boolean;
};

/** Requests charts only while `isVisible`; scrolling the row out of view cancels the queued requests. */
export const useRankBadge = (
  app: StoreApp,
  platform: StorePlatform,
  scope: BadgeScope,
  isVisible: boolean,
): RankBadge => {
  const context = useAppContext();
  const { isGlobal, isActive } = scope;
  const isSupported = app.platforms.includes(platform);
  const hasFeed = hasDownloadChart(app, platform);
  const countries = isSupported && hasFeed ? uniq([app.country, ...(isGlobal ? scope.countries : [])]) : [];
  const includesScans = isGlobal && isActive;

  const checks = useQueries({
    subscribed: isActive && isVisible,
    queries: countries.map((country) => ({
      queryKey: ["badge", app.id, platform, country],
      queryFn: ({ signal }: { signal: AbortSignal }) =>
        getCategoryRank(
          context,
          app,
          { platform, country },
          { priority: country === app.country ? "badge" : "refresh", signal },
        ),
      staleTime: BADGE_STALE_TIME_MS,
    })),
    combine: (results) =>
      results.map(({ data, isError }): BadgeCheck => {
        if (data !== undefined) return data;
        return isError ? "failed" : "loading";
      }),
  });
  const scannedRank = useStoredData(["scans"], ["bestScannedRank", app.id, platform, includesScans], () =>
    includesScans ? getBestScannedRank(context, app, platform) : null,
  );

  if (!isSupported) return { status: "unsupported" };
  return hasFeed ? getRankBadge(checks, scannedRank) : { status: "unavailable" };
};

const FAILED_BADGES: QueryFilters = {
  queryKey: ["badge"],
  type: "active",
  predicate: ({ state }) => state.status === "error" && state.data === undefined,
};

export const useFailedBadges = () => {
  const queryClient = useQueryClient();
  const queryCache = queryClient.getQueryCache();
  const hasFailures = useSyncExternalStore(
    (onChange) => queryCache.subscribe(notifyManager.batchCalls(onChange)),
    () => queryCache.findAll(FAILED_BADGES).length > 0,
  );
  return { hasFailures, retry: () => void queryClient.refetchQueries(FAILED_BADGES) };
};
