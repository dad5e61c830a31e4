export type NetworkMonitor = {
  /** True until the system reports that there is no connection. */
  isOnline(): boolean;
  /** Returns the function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
};
