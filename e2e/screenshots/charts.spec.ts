import { test } from "../support/preview";

const CHART_STATES = [
  { scenario: "charts", text: "Change since yesterday", tag: "@main" },
  { scenario: "charts-offline", text: "Offline — last updated", tag: "@main" },
  { scenario: "charts-failed", text: "having trouble" },
  { scenario: "charts-loading", text: "Loading…" },
  { scenario: "charts-short", text: "Apple lists only 4 apps" },
  { scenario: "charts-empty", text: "Apple lists no apps" },
];

for (const { scenario, text, tag } of CHART_STATES) {
  test(scenario, { tag }, async ({ preview }) => {
    await preview.open(scenario);
    await preview.openTab("Charts");
    await preview.getByText(text).waitFor();
    await preview.capture(scenario);
  });
}

test("charts, offline and never loaded", async ({ preview }) => {
  await preview.open("charts-offline");
  await preview.openTab("Charts");
  await preview.press("Paid", "radio");
  await preview.getByText("never loaded").waitFor();
  await preview.capture("charts-never-loaded");
});

test("charts, refused and then waiting", async ({ preview }) => {
  await preview.open("charts-limited");
  await preview.openTab("Charts");
  await preview.getByText("This chart didn't load.").waitFor();
  await preview.capture("charts-error");
  await preview.press("Retry");
  await preview.getByText("Continuing in").waitFor();
  await preview.capture("charts-throttled");
});

test("charts, a long category name", { tag: "@main" }, async ({ page, preview }) => {
  await preview.open("fresh");
  await preview.openTab("Charts");
  await page.getByRole("combobox", { name: "Category" }).selectOption({ label: "Magazines & Newspapers" });
  await preview.getByText("No earlier day to compare").waitFor();
  await preview.capture("charts-long-category");
});

test("charts, Mac paid after a category that Mac lacks", async ({ page, preview }) => {
  await preview.open("fresh");
  await preview.openTab("Charts");
  await page.getByRole("combobox", { name: "Category" }).selectOption({ label: "Magazines & Newspapers" });
  await preview.getByText("No earlier day to compare").waitFor();
  await page.getByTestId("daily-chart").hover();
  await page.mouse.wheel(0, 10_000);
  await preview.capture("charts-end");
  await preview.press("Paid", "radio");
  await page.getByRole("combobox", { name: "Platform" }).selectOption({ label: "Mac" });
  await preview.getByText("Apple publishes no paid").waitFor();
  await preview.capture("charts-mac-paid");
});

const MOVER_STATES = [
  { name: "movers", scenario: "demo", text: "Rising", tag: "@main" },
  { name: "movers-offline", scenario: "charts-offline", text: "Rising" },
  { name: "movers-partial", scenario: "movers-partial", text: "Waiting for a change" },
  { name: "movers-waiting", scenario: "movers-waiting", text: "Nothing to compare yet" },
  { name: "movers-empty", scenario: "fresh", text: "to see Top Movers." },
];

for (const { name, scenario, text, tag } of MOVER_STATES) {
  test(name, { tag }, async ({ preview }) => {
    await preview.open(scenario);
    await preview.openTab("Tracking");
    await preview.press("Top Movers", "radio");
    await preview.getByText(text).waitFor();
    await preview.capture(name);
  });
}

test("movers, expanded after a failed refresh", async ({ preview }) => {
  await preview.open("charts-failed");
  await preview.openTab("Tracking");
  await preview.press("Top Movers", "radio");
  await preview.press(/^Show top \d+ rising apps/);
  await preview.press("Refresh ranks");
  await preview.getByText("Skipped").waitFor();
  await preview.capture("movers-failed");
});
