/** Incoming deep links, from widgets, other apps and notification taps, and outgoing links. */
export type Links = {
  /** The link that launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  /** Reports the links that arrive while the app runs. Returns the function that unsubscribes. */
  subscribe(listener: (url: string) => void): () => void;
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openSystemSettings(): Promise<void>;
};
