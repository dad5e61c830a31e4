import fc from "fast-check";
import { getAppLink, getTrackedAppLink, parseDeepLink } from "./DeepLinks";

const CHART_ID = { platform: "ipad", country: "JP", categoryId: 6001, list: "paid" } as const;

test("a tracked app's link keeps its chart", () => {
  expect(parseDeepLink(getTrackedAppLink("42", CHART_ID))).toEqual({
    kind: "trackedApp",
    appId: "42",
    chartId: CHART_ID,
  });
});

test("an app's link keeps its country, platform and list", () => {
  expect(parseDeepLink(getAppLink("42", CHART_ID))).toEqual({
    kind: "app",
    appId: "42",
    country: "JP",
    platform: "ipad",
    list: "paid",
  });
});

test.each([
  "chartcrest://app/42/?country=JP",
  "Chartcrest://App/id42?country=jp",
  "chartcrest:///app/42?utm_source=mail&country=JP#top",
])("accepts the spelling %s", (url) => {
  expect(parseDeepLink(url)).toEqual({ kind: "app", appId: "42", country: "JP" });
});

test.each(["", "abc", "0", "-1", "4.2", "42/7", "1234567890123456", "%E0%A4%A"])(
  "the app id %j leads to the matching tab",
  (appId) => {
    expect([`chartcrest://tracked/${appId}`, `chartcrest://app/${appId}`].map(parseDeepLink)).toEqual([
      { kind: "tracking" },
      { kind: "search" },
    ]);
  },
);

test.each(["watch|US|6001|free", "mac|US|36|paid", "iphone|US", "%"])("drops the chart %j", (chartKey) => {
  expect(parseDeepLink(`chartcrest://tracked/42?chart=${chartKey}`)).toEqual({ kind: "trackedApp", appId: "42" });
});

test("drops an unknown country, platform and list", () => {
  expect(parseDeepLink("chartcrest://app/42?country=XX&platform=watch&list=new")).toEqual({ kind: "app", appId: "42" });
});

test.each(["chartcrest://", "chartcrest://sales", "https://example.com/movers", "exp+chartcrest://movers"])(
  "%s names no screen",
  (url) => {
    expect(parseDeepLink(url)).toBeNull();
  },
);

test("any text after a known destination gives a link", () => {
  fc.assert(
    fc.property(fc.constantFrom("app/", "tracked/", "tracked/42?chart="), fc.string(), (path, text) => {
      expect(parseDeepLink(`chartcrest://${path}${text}`)).not.toBeNull();
    }),
    { seed: 6 },
  );
});
