import { useQuery } from "@tanstack/react-query";
import { clearCache, getCacheByteCount } from "../Services/Settings/Cache";
import { useAppContext } from "./useAppContext";
import { useServiceMutation } from "./useServiceMutation";

/** Undefined until it is read. It is read only while `isEnabled`, because a scan changes it hundreds of times. */
export const useCacheByteCount = (isEnabled: boolean): number | undefined => {
  const context = useAppContext();
  return useQuery({
    queryKey: ["cacheByteCount"],
    queryFn: () => getCacheByteCount(context),
    meta: { topics: ["charts", "scans"] },
    enabled: isEnabled,
  }).data;
};

export const useClearCache = () => useServiceMutation(clearCache);
