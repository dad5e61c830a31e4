import { act, fireEvent, screen } from "@testing-library/react-native";
import type { CatalogApp } from "../../../test/fakes/StoreCatalog";
import { advanceTime, press, renderApp, selectPickerOption } from "../../../test/support/renderApp";
import { createTestContext, runUntilSettled } from "../../../test/support/TestContext";
import { toStoreApp, trackCatalogApp } from "../../../test/support/TrackingScenario";
import { HOUR_MS } from "../../Model/Time";
import { addCompetitor } from "../../Services/Tracking/Competitors";

/** Rain Radar is sold in the US and the UK. `open` mounts the app and goes to its keywords through App Detail. */
const createScenario = async (description = "The radar, with maps. Radar!") => {
  jest.setSystemTime(Date.parse("2027-01-10T12:00:00Z"));
  const { context, fakes, catalog } = await createTestContext();
  const app = catalog.addApp({ name: "Rain Radar", description }, ["US", "GB"]);
  const open = async () => {
    fakes.links.initialUrl = `chartcrest://app/${app.id}`;
    await renderApp(fakes);
    await press("Keywords");
    await advanceTime(1000);
  };
  const trackWithCompetitors = async (...competitors: CatalogApp[]) => {
    await trackCatalogApp(context, app);
    for (const competitor of competitors) await runUntilSettled(addCompetitor(context, app.id, toStoreApp(competitor)));
  };
  return { context, fakes, catalog, open, trackWithCompetitors };
};

const openKeywords = async (description?: string) => {
  const scenario = await createScenario(description);
  await scenario.open();
  return scenario;
};

const listRows = () => screen.queryAllByLabelText(/, \d+ times?, in /).map((row) => row.props["aria-label"]);

const chooseCountry = async (countryName: string) => {
  await press(/^Country: /);
  await press(countryName, "radio");
  await advanceTime(1000);
};

const typeSubtitle = async (text: string) => {
  fireEvent.changeText(screen.getByPlaceholderText("Paste or type the subtitle"), text);
  await advanceTime(100);
};

describe("the list", () => {
  test("shows words and phrases with their counts and sources", async () => {
    await openKeywords();

    expect(listRows()).toEqual([
      "radar, 3 times, in Title, Description",
      "rain, 1 time, in Title",
      "rain radar, 1 time, in Title",
      "maps, 1 time, in Description",
    ]);
  });

  test("can show phrases only", async () => {
    await openKeywords();

    await selectPickerOption("Show", "Phrases only");

    expect(listRows()).toEqual(["rain radar, 1 time, in Title"]);
  });

  test("copies the rows of the chosen source", async () => {
    const { fakes } = await openKeywords();
    await press("Description", "radio");

    await press("Copy 2 keywords");

    expect(fakes.clipboard.text).toBe("radar\t2\nmaps\t1");
  });

  test("says how Thai is split", async () => {
    await openKeywords("เรดาร์ฝน");

    expect(screen.getByText(/Thai is split only at spaces/)).toBeVisible();
  });
});

describe("the subtitle", () => {
  test("is counted once it is pasted", async () => {
    const { fakes } = await openKeywords();
    fakes.clipboard.text = "Alerts\n";

    await press("Paste subtitle");

    expect(listRows()).toContain("alerts, 1 time, in Subtitle");
  });

  test("says so when the clipboard has no text", async () => {
    await openKeywords();

    await press("Paste subtitle");

    expect(screen.getByText("There is no text to paste. Copy the subtitle first.")).toBeOnTheScreen();
  });

  test("shows its length, as the title does", async () => {
    await openKeywords();

    await typeSubtitle("Hourly forecast and storm alerts");

    expect(screen.getByText("10 of 30 characters")).toBeVisible();
    expect(screen.getByText("32 of 30 characters, 2 over")).toBeVisible();
  });

  test("is unavailable in another storefront", async () => {
    await openKeywords();
    await typeSubtitle("Alerts");

    await chooseCountry("United Kingdom");

    expect(screen.getByText("Subtitle unavailable")).toBeVisible();
  });

  test("is still there after the screen is closed", async () => {
    await openKeywords();
    await typeSubtitle("Alerts");

    await press("Close");
    await press("Keywords");

    expect(screen.getByDisplayValue("Alerts")).toBeVisible();
  });

  test("shows an error beside text that is too long to save", async () => {
    await openKeywords();

    await typeSubtitle("a".repeat(256));

    expect(screen.getByRole("alert")).toHaveTextContent(/too long for a subtitle/);
  });
});

describe("the listing", () => {
  test("is not replaced by another storefront's where the app is not sold", async () => {
    await openKeywords();

    await chooseCountry("Japan");

    expect(screen.getByText("Not sold in Japan")).toBeVisible();
  });

  test("loads on Retry after a failure", async () => {
    const { fakes } = await openKeywords();
    fakes.fakeAppStore.getFault = () => "serverError";
    await chooseCountry("United Kingdom");
    fakes.fakeAppStore.getFault = () => null;

    await press("Retry");

    expect(await screen.findByLabelText("rain, 1 time, in Title")).toBeVisible();
  });

  test("shows from storage under the banner when offline", async () => {
    const { fakes } = await openKeywords();
    await press("Close");
    fakes.clock.advance(2 * HOUR_MS);
    act(() => fakes.networkMonitor.setOnline(false));

    await press("Keywords");

    expect(screen.getByText("Offline — last updated 12:00")).toBeVisible();
    expect(listRows()).toHaveLength(4);
  });

  test("loads when the connection returns", async () => {
    const { fakes } = await openKeywords();
    act(() => fakes.networkMonitor.setOnline(false));
    await chooseCountry("United Kingdom");
    await screen.findByText("You're offline.");

    act(() => fakes.networkMonitor.setOnline(true));

    expect(await screen.findByLabelText("rain, 1 time, in Title")).toBeVisible();
  });
});

describe("the competitor gap", () => {
  test("lists the keywords that only competitors use", async () => {
    const { catalog, open, trackWithCompetitors } = await createScenario();
    await trackWithCompetitors(
      catalog.addApp({ name: "Gust", description: "Wind, radar" }),
      catalog.addApp({ name: "Wind", description: "Maps" }),
    );
    await open();

    await press("Competitor gap", "radio");

    await screen.findByRole("button", { name: "Copy 2 keywords" });
    expect(listRows()).toEqual([
      "wind, 2 times, in Title, Description, used by Gust, Wind",
      "gust, 1 time, in Title, used by Gust",
    ]);
  });

  test("counts the competitors that it leaves out", async () => {
    const { fakes, catalog, open, trackWithCompetitors } = await createScenario();
    const failingApp = catalog.addApp();
    await trackWithCompetitors(catalog.addApp(), catalog.addApp({}, ["US"]), failingApp);
    await open();
    fakes.fakeAppStore.getFault = ({ url }) => (url.searchParams.get("id") === failingApp.id ? "serverError" : null);
    await press("Competitor gap", "radio");

    await chooseCountry("United Kingdom");

    expect(await screen.findByText("1 of 3 competitors couldn't be loaded.")).toBeVisible();
    expect(screen.getByText("1 of 3 competitors isn't sold in United Kingdom.")).toBeVisible();
  });

  test("offers to add the first competitor", async () => {
    const { open, trackWithCompetitors } = await createScenario();
    await trackWithCompetitors();
    await open();

    await press("Competitor gap", "radio");

    expect(screen.getByRole("button", { name: "Add competitor" })).toBeVisible();
  });
});
