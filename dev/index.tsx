import axios from "axios";
import { registerRootComponent } from "expo";
import { Suspense, use } from "react";
import { App } from "../src/App";
import { loadAppContext } from "../src/Services/loadAppContext";
import { createFakeDependencies } from "../test/fakes/FakeDependencies";
import { createDemoCatalog } from "./Catalog/DemoCatalog";
import { SCENARIOS } from "./Scenarios";

const LATENCY_MS = 150;

const createPreviewDependencies = async (parameters: URLSearchParams) => {
  const fakes = await createFakeDependencies(createDemoCatalog);
  const appStoreUrl = parameters.get("appStoreUrl") ?? process.env.EXPO_PUBLIC_APP_STORE_URL;
  const salesUrl = parameters.get("salesUrl");
  if (appStoreUrl) fakes.appStoreHttp = axios.create({ baseURL: appStoreUrl });
  if (salesUrl) fakes.salesHttp = axios.create({ baseURL: salesUrl });

  const scenarioName = parameters.get("scenario") ?? "demo";
  const scenario = SCENARIOS[scenarioName];
  if (!scenario)
    throw new Error(`Unknown scenario "${scenarioName}"; expected one of ${Object.keys(SCENARIOS).join(", ")}`);
  fakes.fakeAppStore.latencyMs = LATENCY_MS;
  await scenario(fakes, await loadAppContext(fakes));
  return fakes;
};

const dependencies = createPreviewDependencies(new URLSearchParams(window.location.search));

const PreviewApp = () => <App dependencies={use(dependencies)} />;

registerRootComponent(() => (
  <Suspense>
    <PreviewApp />
  </Suspense>
));
