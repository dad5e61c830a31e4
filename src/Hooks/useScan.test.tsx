import { QueryClientProvider } from "@tanstack/react-query";
import { renderHook } from "@testing-library/react-native";
import { advanceTime } from "../../test/support/renderApp";
import { createTestContext } from "../../test/support/TestContext";
import { ALL_COUNTRIES } from "../Model/Country";
import { scanRanks } from "../Services/Scan/scanRanks";
import { AppContextProvider } from "./useAppContext";
import { createQueryClient, useQueryClientSync } from "./useQueryClientSync";
import { useScanResults } from "./useScan";

test("the props of a finished row keep their identity while the scan continues", async () => {
  const { context, catalog } = await createTestContext();
  const app = catalog.addApp();
  catalog.setRank(app, 8);
  const target = { app, platform: "iphone", metric: "downloads" };
  const queryClient = createQueryClient();
  const wrapper = ({ children }) => (
    <QueryClientProvider client={queryClient}>
      <AppContextProvider value={context}>{children}</AppContextProvider>
    </QueryClientProvider>
  );
  const useSyncedResults = () => {
    useQueryClientSync();
    return useScanResults(target);
  };
  const { result } = renderHook(useSyncedResults, { wrapper });
  void scanRanks(context, target, { countries: ALL_COUNTRIES });
  await advanceTime(3000);
  const earlyResults = result.current;

  await advanceTime(60_000);

  expect(Object.keys(result.current.scansByCountry)).toHaveLength(175);
  expect(result.current.scansByCountry.US).toBe(earlyResults.scansByCountry.US);
  expect(result.current.categoryIds).toBe(earlyResults.categoryIds);
});
