import { test } from "../support/preview";

test("search, empty @main", async ({ preview }) => {
  await preview.open("fresh");
  await preview.getByText("Search").waitFor();
  await preview.capture("search-empty");
});
