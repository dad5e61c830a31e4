import { test } from "../support/preview";
import { swipeLeft } from "../support/swipe";

const STATES = [
  { name: "tracking", scenario: "demo", text: "Inkwell Notes", tag: "@main" },
  { name: "tracking-edge-cases", scenario: "tracking-edge-cases", text: "Checking the charts", tag: "@main" },
  { name: "tracking-empty", scenario: "fresh", text: "Track an app from Search." },
  { name: "tracking-offline", scenario: "offline", text: "Offline — last updated" },
  { name: "tracking-refreshing", scenario: "tracking-refreshing", text: / s left/, tag: "@main" },
  { name: "tracking-skipped", scenario: "tracking-skipped", text: /^Skipped/ },
];

for (const { name, scenario, text, tag } of STATES) {
  test(name, { tag }, async ({ preview }) => {
    await preview.open(scenario);
    await preview.openTab("Tracking");
    await preview.getByText(text).waitFor();
    await preview.capture(name);
  });
}

test("tracking, filter without apps", async ({ preview }) => {
  await preview.open("tracking-edge-cases");
  await preview.openTab("Tracking");
  await preview.press("iPad", "radio");
  await preview.capture("tracking-filter-empty");
});

test("tracking, five-minute limit", async ({ preview }) => {
  await preview.open();
  await preview.openTab("Tracking");
  await preview.press("Refresh ranks");
  await preview.getByText(/^Refreshing/).waitFor();
  await preview.getByText(/^Refreshing/).waitFor({ state: "hidden" });
  await preview.press("Refresh ranks");
  await preview.getByText("Up to date.").waitFor();
  await preview.capture("tracking-up-to-date");
});

test("tracking, delete", async ({ preview, page }) => {
  await preview.open();
  await preview.openTab("Tracking");
  await swipeLeft(page, page.getByRole("button", { name: /^Inkwell Notes/ }));
  await preview.capture("tracking-swipe");
  await preview.press("Delete Inkwell Notes");
  await preview.capture("tracking-delete");
});

const ALERT_STATES = [
  { name: "alerts", scenario: "demo", text: /^was #/, tag: "@main" },
  { name: "alerts-empty", scenario: "fresh", text: "No alerts yet" },
  { name: "alerts-denied", scenario: "notifications-denied", text: "Notifications are off" },
];

for (const { name, scenario, text, tag } of ALERT_STATES) {
  test(name, { tag }, async ({ preview }) => {
    await preview.open(scenario);
    await preview.openTab("Tracking");
    await preview.press(/^Alerts/);
    await preview.getByText(text).waitFor();
    await preview.capture(name);
  });
}
