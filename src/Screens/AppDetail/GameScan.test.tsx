import { screen } from "@testing-library/react-native";
import { advanceTime, press, renderApp, searchFor } from "../../../test/support/renderApp";
import { createTestContext } from "../../../test/support/TestContext";
import { selectTrackedApp } from "../../Database/TrackedApps";

const GAMES_ID = 6014;
const PUZZLE_ID = 7012;
/** From #1 to #11 in Puzzle. Only an extended scan reaches Fiji and Malta. */
const RANKED_COUNTRIES = ["FJ", "MT", "JP", "GB", "US", "DE", "FR", "CA", "AU", "SE", "IT"];

test("a free game goes from a global search to its ten best countries and its keywords", async () => {
  const { fakes, catalog, context } = await createTestContext();
  fakes.fakeAppStore.maxEntryCount = RANKED_COUNTRIES.length;
  const game = catalog.addApp({ name: "Tilefall Puzzle", categoryId: GAMES_ID, subgenreIds: [PUZZLE_ID] });
  RANKED_COUNTRIES.forEach((country, index) => catalog.setRank(game, index + 1, { country, categoryId: PUZZLE_ID }));
  await renderApp(fakes);
  await press("Global", "radio");
  await searchFor("puzzle");
  await press(/^Tilefall Puzzle/);
  await advanceTime(30_000);

  await press("Extended scan");
  await advanceTime(90_000);
  await press("Sort by Puzzle Games");
  await press("Track best 10");
  await press("Keywords");

  expect(selectTrackedApp(context.database, game.id).countries).toEqual(RANKED_COUNTRIES.slice(0, 10));
  expect(screen.getByLabelText("puzzle, 1 time, in Title")).toBeVisible();
});
