import { focusManager, onlineManager, QueryClient, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState } from "react-native";
import type { DataTopic } from "../Services/DataChanges";
import { useAppContext } from "./useAppContext";

declare module "@tanstack/react-query" {
  interface Register {
    queryMeta: { topics: readonly DataTopic[] };
  }
}

/** Queries run offline too, since a service can answer from the database. The request queue does the backing off. */
export const createQueryClient = (): QueryClient =>
  new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", retry: false, refetchOnReconnect: true },
      mutations: { networkMode: "always" },
    },
  });

/** Connects React Query to database changes, connectivity and the app's foreground state. */
export const useQueryClientSync = (): void => {
  const { dataChanges, networkMonitor } = useAppContext();
  const queryClient = useQueryClient();

  useEffect(
    () =>
      dataChanges.subscribe(
        (topic) =>
          void queryClient.invalidateQueries({ predicate: (query) => query.meta?.topics.includes(topic) === true }),
      ),
    [dataChanges, queryClient],
  );

  useEffect(() => {
    onlineManager.setOnline(networkMonitor.isOnline());
    return networkMonitor.subscribe((isOnline) => onlineManager.setOnline(isOnline));
  }, [networkMonitor]);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => focusManager.setFocused(state === "active"));
    return () => subscription.remove();
  }, []);
};
