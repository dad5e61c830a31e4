import { defineConfig } from "@playwright/test";
import { findChromium } from "./scripts/findChromium";

const port = Number(process.env.PREVIEW_PORT ?? 8090);
const screenshots = { testDir: "e2e/screenshots" };

export default defineConfig({
  timeout: 90_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  reporter: "list",
  webServer: { command: `npx expo serve dev/dist --port ${port}`, port, env: { EXPO_OFFLINE: "1" } },
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    hasTouch: true,
    locale: "en-US",
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: "flows", testDir: "e2e/flows", use: { deviceScaleFactor: 1 } },
    { name: "light", ...screenshots },
    { name: "dark", ...screenshots, use: { colorScheme: "dark" } },
    { name: "small", ...screenshots, grep: /@main/, use: { viewport: { width: 320, height: 568 } } },
    {
      name: "tablet",
      ...screenshots,
      grep: /@main/,
      use: { viewport: { width: 820, height: 1180 }, deviceScaleFactor: 1 },
    },
  ],
});
