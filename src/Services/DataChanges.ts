/** A group of tables that screens read together. */
export type DataTopic = "charts" | "scans" | "tracking" | "subtitles" | "sales";

type Listener = (topic: DataTopic) => void;

export type DataChanges = ReturnType<typeof createDataChanges>;

/** A service calls `notify` after it commits, and the queries that read that topic run again. */
export const createDataChanges = () => {
  const listeners = new Set<Listener>();
  return {
    notify: (topic: DataTopic): void => listeners.forEach((listener) => listener(topic)),
    subscribe: (listener: Listener): (() => void) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
