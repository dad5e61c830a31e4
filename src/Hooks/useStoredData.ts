import { useQuery, type QueryKey } from "@tanstack/react-query";
import type { AppContext } from "../Services/AppContext";
import type { DataTopic } from "../Services/DataChanges";
import { useAppContext } from "./useAppContext";

/**
 * Reads the database synchronously, so the first render has the data, and again after every change to `topics`.
 * `queryKey` must contain every input of `read`. Unchanged parts of the result keep their identity.
 */
export const useStoredData = <Data extends NonNullable<unknown> | null>(
  topics: readonly DataTopic[],
  queryKey: QueryKey,
  read: (context: AppContext) => Data,
): Data => {
  const context = useAppContext();
  const readData = () => read(context);
  const { data } = useQuery({
    queryKey,
    queryFn: readData,
    initialData: readData,
    meta: { topics },
    staleTime: Infinity,
    gcTime: 0,
    throwOnError: true,
  });
  return data as Data;
};
