import { fireEvent, screen } from "@testing-library/react-native";
import { selectCompetitors } from "../../src/Database/CompetitorLinks";
import { createHistoryScenario } from "../support/HistoryScenario";
import { advanceTime, press } from "../support/renderApp";

test("adding a fifth competitor says that the limit is 4 and adds nothing", async () => {
  const { context, catalog, app, addRankedCompetitor, openHistory } = await createHistoryScenario([8]);
  for (const name of ["RadarLoop", "Sundial", "Gust", "Drizzle"]) await addRankedCompetitor(name, [null]);
  catalog.addApp({ name: "Tidewise" });
  await openHistory();
  await press("Add or remove");
  fireEvent.changeText(screen.getByLabelText("Search for a competitor"), "Tidewise");
  await advanceTime(500);

  await press(/^Add Tidewise/);

  expect(screen.getByText("The limit is 4 competitors. Remove one to add another.")).toBeOnTheScreen();
  const names = selectCompetitors(context.database, app.id).map(({ name }) => name);
  expect(names).toEqual(["RadarLoop", "Sundial", "Gust", "Drizzle"]);
});
