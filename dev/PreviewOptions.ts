export type PreviewOptions = {
  scenarioName: string;
  /** A base URL that replaces the fake with real HTTP, or null. */
  appStoreUrl: string | null;
  salesUrl: string | null;
};

/** `query` is the page's query string, and `defaultAppStoreUrl` is set by `npm run dev:live`. */
export const parsePreviewOptions = (query: string, defaultAppStoreUrl: string | undefined): PreviewOptions => {
  const parameters = new URLSearchParams(query);
  const appStoreUrl = parameters.get("appStoreUrl") || defaultAppStoreUrl || null;
  const salesUrl = parameters.get("salesUrl") || null;
  // The demo's apps and credentials are invented, so a real server would answer them with nothing or a refusal.
  const defaultScenarioName = appStoreUrl || salesUrl ? "fresh" : "demo";
  return { scenarioName: parameters.get("scenario") || defaultScenarioName, appStoreUrl, salesUrl };
};
