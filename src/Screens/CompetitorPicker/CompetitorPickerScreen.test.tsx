import { act, fireEvent, screen } from "@testing-library/react-native";
import { createHistoryScenario } from "../../../test/support/HistoryScenario";
import { advanceTime, press } from "../../../test/support/renderApp";

/** Nimbus Weather is #8 and RadarLoop, not yet a competitor, has moved from #12 to #9. */
const renderPicker = async () => {
  const scenario = await createHistoryScenario([8]);
  const neighbor = scenario.catalog.addApp({ name: "RadarLoop" });
  for (const rank of [12, 9]) {
    scenario.catalog.setRank(neighbor, rank);
    await scenario.refreshAfter();
  }
  await scenario.openHistory();
  await press(/Add competitors/);
  return scenario;
};

const searchForCompetitor = async (text: string) => {
  fireEvent.changeText(screen.getByLabelText("Search for a competitor"), text);
  await advanceTime(500);
  await advanceTime(1000);
};

const addNeighbor = async () => {
  await press(/^Add RadarLoop, #9/);
  await advanceTime(1000);
};

test("a suggested neighbour is added with its history from the stored charts", async () => {
  await renderPicker();

  await addNeighbor();
  await press("Close");

  expect(screen.getByLabelText("RadarLoop · #9 · new in the chart")).toBeVisible();
});

test("a search result is added", async () => {
  const { catalog } = await renderPicker();
  catalog.addApp({ name: "Tidewise" });
  await searchForCompetitor("Tidewise");

  await press(/^Add Tidewise/);

  expect(screen.getByLabelText("Remove Tidewise")).toBeVisible();
});

test("the tracked app is not among the results", async () => {
  await renderPicker();

  await searchForCompetitor("Nimbus");

  expect(screen.getByText("No other app found")).toBeVisible();
});

test("a failed search can be retried", async () => {
  const { fakes } = await renderPicker();
  fakes.fakeAppStore.getFault = () => "serverError";
  await searchForCompetitor("RadarLoop");
  fakes.fakeAppStore.getFault = () => null;

  await press("Retry");

  expect(await screen.findByLabelText(/^Add RadarLoop, Weather/)).toBeVisible();
});

test("a suggestion that is no longer sold is refused with the reason", async () => {
  await renderPicker();

  await press(/^Add Filler 7,/);
  await advanceTime(2000);

  expect(screen.getByText("This app is no longer on the App Store.")).toBeOnTheScreen();
});

test("a fifth suggestion is refused without a request", async () => {
  const { fakes, addRankedCompetitor, openHistory } = await createHistoryScenario([8]);
  for (const name of ["RadarLoop", "Sundial", "Gust", "Drizzle"]) await addRankedCompetitor(name, [null]);
  await openHistory();
  await press("Add or remove");
  fakes.fakeAppStore.requests.length = 0;

  await press(/^Add Filler 7,/);

  expect(screen.getByText(/^The limit is 4 competitors/)).toBeOnTheScreen();
  expect(fakes.fakeAppStore.requests).toEqual([]);
});

test("a competitor is removed after a confirmation", async () => {
  await renderPicker();
  await addNeighbor();

  await press("Remove RadarLoop");
  expect(screen.getByText("1 of 4")).toBeOnTheScreen();
  await press("Remove");

  expect(screen.getByText("0 of 4")).toBeVisible();
});

test("search is disabled offline", async () => {
  const { fakes } = await renderPicker();

  act(() => fakes.networkMonitor.setOnline(false));

  expect(screen.getByLabelText("Search for a competitor")).toBeDisabled();
});
