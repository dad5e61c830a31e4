import { focusManager } from "@tanstack/react-query";
import axios from "axios";
import { loadAppContext } from "../src/Services/loadAppContext";
import { createFakeDependencies, type FakeDependencies } from "../test/fakes/FakeDependencies";
import { browserClipboard } from "./Browser/BrowserClipboard";
import { createBrowserFileSystem } from "./Browser/BrowserFiles";
import { createDemoCatalog } from "./Catalog/DemoCatalog";
import { createPreviewControls } from "./Panel/PreviewControls";
import type { PreviewOptions } from "./PreviewOptions";
import { SCENARIOS } from "./Scenarios";
import { serveDemoSales } from "./Scenarios/sales";

const LATENCY_MS = 150;

// The app follows its foreground state through `focusManager`, which notifies only on a change.
const enterForeground = (): void => {
  focusManager.setFocused(false);
  focusManager.setFocused(true);
};

/** Changes the fakes in place, so their controls keep working: a preset file or clipboard text precedes the browser's. */
const connectFakesToBrowser = ({ clipboard, files, photoLibrary, viewCapture }: FakeDependencies): void => {
  const browser = createBrowserFileSystem();
  Object.assign(files, browser.files, { pickFile: async () => files.pickedFile ?? browser.files.pickFile() });
  viewCapture.captureView = browser.captureView;
  photoLibrary.saveImage = (fileUri) => browser.files.shareFile(fileUri, "image/png");
  clipboard.getText = async () => clipboard.text || browserClipboard.getText();
  clipboard.setText = browserClipboard.setText;
};

/** Builds the fakes and the browser stand-ins, and runs the scenario on them. */
export const loadPreview = async ({ scenarioName, appStoreUrl, salesUrl }: PreviewOptions) => {
  const scenario = SCENARIOS[scenarioName];
  if (!scenario) {
    throw new Error(`Unknown scenario "${scenarioName}"; expected one of ${Object.keys(SCENARIOS).join(", ")}`);
  }
  const fakes = await createFakeDependencies(createDemoCatalog);
  connectFakesToBrowser(fakes);
  if (appStoreUrl) fakes.appStoreHttp = axios.create({ baseURL: appStoreUrl });
  if (salesUrl) fakes.salesHttp = axios.create({ baseURL: salesUrl });
  fakes.fakeAppStore.latencyMs = LATENCY_MS;
  serveDemoSales(fakes);
  await scenario(fakes, await loadAppContext(fakes));
  return { dependencies: fakes, controls: createPreviewControls(fakes, enterForeground) };
};
