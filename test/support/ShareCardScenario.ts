import { fireEvent, screen, within } from "@testing-library/react-native";
import type { CatalogApp } from "../fakes/StoreCatalog";
import { advanceTime, press, renderApp } from "./renderApp";
import { createTestContext } from "./TestContext";

/** Opens the card of Nimbus Weather, #3 in the US Weather chart, from App Detail. Its icon has not loaded yet. */
export const openShareCard = async (overrides: Partial<CatalogApp> = {}) => {
  jest.setSystemTime(Date.parse("2027-01-10T12:00:00Z"));
  const { fakes, catalog } = await createTestContext();
  const app = catalog.addApp({ name: "Nimbus Weather", ...overrides });
  catalog.setRank(app, 3);
  fakes.links.initialUrl = `chartcrest://app/${app.id}`;
  await renderApp(fakes);
  await advanceTime(2000);
  await press("Share best rank");
  return fakes;
};

export const getCapturedIcon = () =>
  within(screen.getByTestId("capture-target", { includeHiddenElements: true })).getByTestId("app-icon", {
    includeHiddenElements: true,
  });

export const displayCapturedIcon = () => fireEvent(getCapturedIcon(), "display");
