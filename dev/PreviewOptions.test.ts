import { parsePreviewOptions } from "./PreviewOptions";

test("without parameters the demo runs on the fakes", () => {
  expect(parsePreviewOptions("", "")).toEqual({ scenarioName: "demo", appStoreUrl: null, salesUrl: null });
});

test.each([
  ["?appStoreUrl=http://127.0.0.1:4000", undefined],
  ["?salesUrl=http://127.0.0.1:4000", undefined],
  ["", "http://127.0.0.1:4000"],
])("a real server starts from a new install (query %p, default URL %p)", (query, defaultAppStoreUrl) => {
  expect(parsePreviewOptions(query, defaultAppStoreUrl).scenarioName).toBe("fresh");
});

test("a named scenario is kept with a real server", () => {
  expect(parsePreviewOptions("?scenario=demo", "http://127.0.0.1:4000").scenarioName).toBe("demo");
});

test("the appStoreUrl parameter precedes the default URL", () => {
  const options = parsePreviewOptions("?appStoreUrl=http://127.0.0.1:5000", "http://127.0.0.1:4000");

  expect(options.appStoreUrl).toBe("http://127.0.0.1:5000");
});
