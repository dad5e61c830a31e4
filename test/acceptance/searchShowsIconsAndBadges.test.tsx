import { fireEvent, screen } from "@testing-library/react-native";
import { advanceTime, renderApp } from "../support/renderApp";
import { createTestContext } from "../support/TestContext";

test("searching for weather shows icons and platform badges within 5 s", async () => {
  const { fakes, catalog } = await createTestContext();
  fakes.fakeAppStore.latencyMs = 150;
  const nimbus = catalog.addApp({ name: "Nimbus Weather", platforms: ["iphone", "ipad", "mac"] });
  catalog.addApp({ name: "Tidewise" });
  catalog.setRank(nimbus, 8);
  catalog.setRank(nimbus, 12, { platform: "ipad" });
  catalog.setRank(nimbus, 3, { platform: "mac" });
  await renderApp(fakes);

  fireEvent.changeText(screen.getByLabelText("Search apps"), "weather");
  for (let secondCount = 0; secondCount < 5; secondCount += 1) await advanceTime(1000);

  expect(screen.getAllByTestId("app-icon", { includeHiddenElements: true })).toHaveLength(2);
  expect(screen.getAllByLabelText(/^(iPhone|iPad|Mac): /).map((badge) => badge.props["aria-label"])).toEqual([
    "iPhone: #8 in United States",
    "iPad: #12 in United States",
    "Mac: #3 in United States",
    "iPhone: not in the chart",
    "iPad: not available",
    "Mac: not available",
  ]);
});
