import { useQueryClient } from "@tanstack/react-query";
import throttle from "lodash/throttle";
import { useEffect } from "react";
import type { StorePlatform } from "../Model/Platform";
import { SECOND_MS } from "../Model/Time";
import type { TopMovers } from "../Model/TopMovers";
import { getTopMovers } from "../Services/Movers/getTopMovers";
import { useAppContext } from "./useAppContext";
import { useStoredData } from "./useStoredData";

const QUERY_KEY = "topMovers";

/** A refresh or a scan commits five charts a second, and each read compares every tracked chart. */
const MIN_READ_INTERVAL_MS = 2 * SECOND_MS;

/** A null `platform` is all platforms. */
export const useTopMovers = (platform: StorePlatform | null): TopMovers => {
  const { dataChanges } = useAppContext();
  const queryClient = useQueryClient();

  useEffect(() => {
    const invalidateQuery = throttle(
      () => void queryClient.invalidateQueries({ queryKey: [QUERY_KEY] }),
      MIN_READ_INTERVAL_MS,
    );
    const unsubscribe = dataChanges.subscribe((topic) => {
      if (topic === "charts" || topic === "tracking") invalidateQuery();
    });
    return () => {
      unsubscribe();
      invalidateQuery.cancel();
    };
  }, [dataChanges, queryClient]);

  return useStoredData([], [QUERY_KEY, platform], (context) => getTopMovers(context, { platform }));
};
