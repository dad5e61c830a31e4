import { useEffect } from "react";
import attempt from "lodash/attempt";
import { SECOND_MS } from "../Model/Time";
import { pruneCache } from "../Services/Charts/pruneCache";
import { useAppContext } from "./useAppContext";

const START_DELAY_MS = 5 * SECOND_MS;

/** Prunes the cache once per launch, after the first screen is up. A failure only postpones it to the next launch. */
export const useCachePruning = (): void => {
  const context = useAppContext();
  useEffect(() => {
    const timeout = setTimeout(() => attempt(pruneCache, context), START_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [context]);
};
