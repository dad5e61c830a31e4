import { render, screen } from "@testing-library/react-native";
import { createFakeDependencies } from "../test/fakes/FakeDependencies";
import { createScriptedCatalog } from "../test/fakes/ScriptedCatalog";
import { openTab, press, renderApp } from "../test/support/renderApp";
import { App } from "./App";

const createFakes = () => createFakeDependencies(createScriptedCatalog);

test("each of the five tabs opens its screen", async () => {
  await renderApp(await createFakes());

  for (const name of ["Tracking", "Charts", "Sales", "Settings", "Search"]) {
    await openTab(name);
    expect(screen.getByRole("heading", { name })).toBeVisible();
  }
});

test("hides the splash screen once the first screen is ready", async () => {
  const fakes = await createFakes();

  await renderApp(fakes);

  expect(fakes.systemUi.isSplashVisible).toBe(false);
});

test("reports a database from a newer version and leaves it unchanged", async () => {
  const fakes = await createFakes();
  fakes.openDatabase().executeScript("PRAGMA user_version = 99");

  render(<App dependencies={fakes} />);

  expect(await screen.findByText(/saved by a newer version of Chartcrest/)).toBeVisible();
  expect(fakes.openDatabase().selectAll("SELECT name FROM sqlite_master")).toEqual([]);
});

test("retries after the database fails to open", async () => {
  const fakes = await createFakes();
  jest.spyOn(fakes, "openDatabase").mockImplementationOnce(() => {
    throw new Error("unable to open database file");
  });
  render(<App dependencies={fakes} />);

  await press("Try again");

  expect(await screen.findByLabelText("Search tab")).toBeVisible();
});
