import { fireEvent, screen } from "@testing-library/react-native";
import range from "lodash/range";
import { advanceTime, press, renderApp, searchFor } from "../../../test/support/renderApp";
import { createTestContext } from "../../../test/support/TestContext";

const renderSearch = async () => {
  const { fakes, catalog } = await createTestContext();
  const app = catalog.addApp({ name: "Nimbus Weather" });
  await renderApp(fakes);
  const store = fakes.fakeAppStore;
  const listSearches = () =>
    store.requests
      .filter(({ url }) => url.pathname === "/search")
      .map(({ url }) => `${url.searchParams.get("term")} ${url.searchParams.get("country")}`);
  return { catalog, app, store, listSearches };
};

test("starts with the empty text", async () => {
  await renderSearch();

  expect(screen.getByText("Search any app by name or ID.")).toBeVisible();
});

test("typing a word makes one search request", async () => {
  const { listSearches } = await renderSearch();

  for (const text of ["w", "wea", "weath"]) {
    fireEvent.changeText(screen.getByLabelText("Search apps"), text);
    await advanceTime(200);
  }
  await searchFor("weather ");

  expect(listSearches()).toEqual(["weather us"]);
});

test("searches the country chosen in the sheet", async () => {
  const { listSearches } = await renderSearch();

  await press("Country: United States");
  fireEvent.changeText(screen.getByLabelText("Search countries"), "swe");
  await press("Sweden", "radio");
  await searchFor("weather");

  expect(listSearches()).toEqual(["weather se"]);
});

test("Global mode merges the first three default countries by id", async () => {
  const { catalog } = await renderSearch();
  catalog.addApp({ name: "Wetterfrosch" }, ["DE"]);
  catalog.addApp({ name: "Tenki" }, ["JP"]);

  await press("Global", "radio");
  await searchFor("weather");

  expect(screen.getAllByText(/Nimbus Weather|Wetterfrosch|Tenki/).map((name) => name.props.children)).toEqual([
    "Nimbus Weather",
    "Wetterfrosch",
  ]);
});

test("a Global badge shows the best rank with its flag", async () => {
  const { catalog, app } = await renderSearch();
  catalog.setRank(app, 8);
  catalog.setRank(app, 3, { country: "GB" });

  await press("Global", "radio");
  await searchFor("weather");

  expect(await screen.findByText("🇬🇧 #3")).toBeVisible();
});

test("Global mode names a country whose search failed", async () => {
  const { store } = await renderSearch();
  store.getFault = ({ url }) => (url.searchParams.get("country") === "gb" ? "serverError" : null);

  await press("Global", "radio");
  await searchFor("weather");

  expect(screen.getByText("Results from United Kingdom didn't load.")).toBeVisible();
});

test("a badge whose chart failed is skipped, and Retry loads it", async () => {
  const { catalog, app, store } = await renderSearch();
  catalog.setRank(app, 8);
  store.getFault = ({ chartId }) => (chartId ? "emptyBody" : null);
  await searchFor("weather");
  await screen.findByLabelText("iPhone: skipped");

  store.getFault = () => null;
  await press("Retry");

  expect(await screen.findByLabelText("iPhone: #8 in United States")).toBeVisible();
});

test("offers a global search when one country has no results", async () => {
  const { catalog } = await renderSearch();
  catalog.addApp({ name: "Wetterfrosch" }, ["DE"]);
  await searchFor("wetterfrosch");

  await press("Search globally");

  expect(await screen.findByText("Wetterfrosch")).toBeVisible();
});

test("a link to an app that is not listed yet can be checked again", async () => {
  const { catalog } = await renderSearch();
  await searchFor("https://apps.apple.com/us/app/id281940292");
  catalog.addApp({ id: "281940292", name: "Darkframe" });

  await press("Check again");

  expect(await screen.findByText("Darkframe")).toBeVisible();
});

test("a result below the visible rows requests no chart", async () => {
  const { catalog, store } = await renderSearch();
  // The list of the tests shows 15 rows, and mounts a few more.
  range(14).forEach(() => catalog.addApp({ name: "Weather Station" }));
  catalog.addApp({ name: "Weather Notes", categoryId: 6007 });

  await searchFor("weather");
  await advanceTime(2000);

  expect(store.requests.flatMap(({ chartId }) => chartId?.categoryId ?? [])).toEqual([6001]);
});

test("a rate-limited search says so, and its retry counts down the pause", async () => {
  const { store } = await renderSearch();
  store.getFault = () => "rateLimited";
  await searchFor("weather");
  await screen.findByText("Too many searches for now");

  await press("Retry");

  expect(screen.getByText(/^The App Store is limiting requests. Continuing in 29 s/)).toBeVisible();
});

test("the plus button tracks a result in one tap", async () => {
  await renderSearch();
  await searchFor("weather");

  await press("Track Nimbus Weather");

  expect(screen.getByRole("button", { name: "Open history of Nimbus Weather" })).toBeVisible();
});

test("a submitted search can be repeated from the recent searches", async () => {
  await renderSearch();
  await searchFor("weather");
  fireEvent(screen.getByLabelText("Search apps"), "submitEditing");
  await press("Clear search");

  await press("weather");

  expect(screen.getByText("Nimbus Weather")).toBeVisible();
});
