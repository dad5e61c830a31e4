import { test } from "../support/preview";

test("widgets @main", async ({ preview }) => {
  await preview.open("widgets");
  await preview.getByText("Apps in your widgets").waitFor();
  await preview.capture("widgets-my-apps");
  await preview.press("App Rank", "radio");
  await preview.capture("widgets-app-rank");
  await preview.press("Top Movers", "radio");
  await preview.capture("widgets-top-movers");
  await preview.press(/^First app: /);
  await preview.capture("widgets-choose-app");
});

test("widgets, partly set", async ({ preview }) => {
  await preview.open("widgets-partial");
  await preview.getByText("Apps in your widgets").waitFor();
  await preview.capture("widgets-partial");
  await preview.press("App Rank", "radio");
  await preview.capture("widgets-partial-app-rank");
});

test("widgets, nothing tracked", async ({ preview }) => {
  await preview.open("widgets-fresh");
  await preview.press("Top Movers", "radio");
  await preview.capture("widgets-empty");
});
