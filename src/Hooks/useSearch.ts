import { useQueries } from "@tanstack/react-query";
import uniqBy from "lodash/uniqBy";
import { useEffect, useState } from "react";
import type { CountryCode } from "../Model/Country";
import type { StorePlatform } from "../Model/Platform";
import { normalizeQuery } from "../Model/SearchQuery";
import { MINUTE_MS } from "../Model/Time";
import { searchApps } from "../Services/Search/searchApps";
import { useAppContext } from "./useAppContext";
import { useIsOnline } from "./useIsOnline";

/** Apple allows about 20 searches a minute, so a request waits for a pause in typing. */
const DEBOUNCE_MS = 400;
const SEARCH_STALE_TIME_MS = 10 * MINUTE_MS;

/** The text of a search field, and the normalized `query` that follows it after a pause or on `submitText`. */
export const useSearchText = () => {
  const [text, setText] = useState("");
  const [debouncedText, setDebouncedText] = useState("");

  useEffect(() => {
    const timeout = setTimeout(() => setDebouncedText(text), DEBOUNCE_MS);
    return () => clearTimeout(timeout);
  }, [text]);

  const submitText = (submittedText: string) => {
    setText(submittedText);
    setDebouncedText(submittedText);
  };

  const changeText = (changedText: string) => (changedText === "" ? submitText("") : setText(changedText));

  return { text, query: normalizeQuery(debouncedText), changeText, submitText };
};

/**
 * Searches each of `countries` and merges the results by id as they arrive, in the order of `countries`.
 * A change of arguments cancels the requests that are still queued.
 */
export const useSearch = (query: string, platform: StorePlatform, countries: readonly CountryCode[]) => {
  const context = useAppContext();
  const isOnline = useIsOnline();
  return useQueries({
    queries: countries.map((country) => ({
      queryKey: ["search", query, platform, country],
      queryFn: ({ signal }: { signal: AbortSignal }) => searchApps(context, { text: query, platform, country }, signal),
      enabled: isOnline && query !== "",
      staleTime: SEARCH_STALE_TIME_MS,
    })),
    combine: (results) => ({
      listings: uniqBy(
        results.flatMap((result) => result.data ?? []),
        "id",
      ),
      isLoading: results.some((result) => result.isFetching),
      error: results.find((result) => result.isError)?.error ?? null,
      failedCountries: countries.filter((_country, index) => results[index]?.isError),
      retry: () =>
        results
          .filter((result) => result.isError || result.data?.length === 0)
          .forEach((result) => void result.refetch()),
    }),
  });
};
