import type { StoreFault, StoreRequest } from "../../test/fakes/FakeAppStore";
import type { Scenario } from "./Scenario";

const failRequests =
  (getFault: (request: StoreRequest) => StoreFault | null): Scenario =>
  (fakes) => {
    fakes.fakeAppStore.getFault = getFault;
  };

const SKIPPED_COUNTRIES = ["CN", "KR", "BR"];

export const SEARCH_SCENARIOS: Record<string, Scenario> = {
  "search-recent": (_fakes, context) =>
    context.deviceState.update({ recentSearches: ["weather", "habit tracker", "id6448201937"] }),
  "search-loading": failRequests(() => "timeout"),
  "search-rate-limited": failRequests(() => "rateLimited"),
  "search-failed": failRequests(() => "serverError"),
  "search-badges-failed": failRequests(({ chartId }) => (chartId?.platform === "ipad" ? "serverError" : null)),
  "scan-paused": failRequests(({ chartId }) => (chartId?.country === "AU" ? "rateLimited" : null)),
  "scan-skipped": failRequests(({ chartId }) => {
    if (!chartId) return null;
    const isSwedishOverall = chartId.country === "SE" && chartId.categoryId === 36;
    return isSwedishOverall || SKIPPED_COUNTRIES.includes(chartId.country) ? "serverError" : null;
  }),
};
