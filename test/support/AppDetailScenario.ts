import { screen } from "@testing-library/react-native";
import { advanceTime, press, renderApp, searchFor } from "./renderApp";
import { sortByListPosition } from "./sortByListPosition";
import { createTestContext } from "./TestContext";

/** Opens an app that is #8 in the US and #3 in the UK, where it is also #11 in Overall. */
export const openAppDetail = async ({ mode = "Country", ...appOverrides } = {}) => {
  const { fakes, catalog, context } = await createTestContext();
  const app = catalog.addApp({ name: "Nimbus Weather", ...appOverrides });
  catalog.setRank(app, 8);
  catalog.setRank(app, 3, { country: "GB" });
  catalog.setRank(app, 11, { country: "GB", categoryId: 36 });
  // Short charts keep the scans of 175 countries fast.
  fakes.fakeAppStore.maxEntryCount = 15;
  await renderApp(fakes);
  await press(mode, "radio");
  await searchFor("nimbus");
  await press(/^Nimbus Weather/);
  await advanceTime(1000);
  return { fakes, catalog, context, app, store: fakes.fakeAppStore };
};

export const runScan = async (buttonName = "Scan") => {
  await press(buttonName);
  await advanceTime(120_000);
};

export const listRankLabels = () =>
  sortByListPosition(screen.getAllByRole("button", { name: /^#\d+ in (Weather|Overall), / })).map(
    (cell) => cell.props.accessibilityLabel,
  );
