import { test as baseTest, expect } from "@playwright/test";

// Library output that exists only in the browser build.
const IGNORED_MESSAGES = [/useNativeDriver/];

const getSafeAreaInsets = ({ width }) => {
  if (width <= 320) return { top: 20, bottom: 0 };
  return width < 600 ? { top: 47, bottom: 34 } : { top: 24, bottom: 20 };
};

const createPreview = (page, projectName) => ({
  /** Loads the dev entry point with a phone's safe area. `parameters` are extra URL parameters. */
  open: async (scenario = "demo", parameters = {}) => {
    const session = await page.context().newCDPSession(page);
    await session.send("Emulation.setSafeAreaInsetsOverride", { insets: getSafeAreaInsets(page.viewportSize()) });
    await page.goto(`/?${new URLSearchParams({ scenario, ...parameters })}`);
  },
  openTab: (name) => page.getByLabel(`${name} tab`).click(),
  /** Screens under the current one stay in the DOM, so these match visible elements only. */
  getByText: (text) => page.getByText(text).filter({ visible: true }).first(),
  press: (name, role = "button") => page.getByRole(role, { name }).filter({ visible: true }).last().click(),
  /** Writes screenshots/<project>/<name>.png. */
  capture: async (name) => {
    await page.waitForFunction(() => [...document.images].every((image) => image.complete || image.loading === "lazy"));
    await page.waitForTimeout(400);
    await page.screenshot({ path: `screenshots/${projectName}/${name}.png` });
  },
});

/** Adds the `preview` fixture, and fails a test during which the page logs an error or a warning. */
export const test = baseTest.extend<{ preview: ReturnType<typeof createPreview> }>({
  preview: async ({ page }, provide, testInfo) => {
    const problems: string[] = [];
    page.on("pageerror", (error) => problems.push(error.message));
    page.on("console", (message) => {
      const isProblem = ["error", "warning"].includes(message.type());
      if (isProblem && !IGNORED_MESSAGES.some((pattern) => pattern.test(message.text()))) problems.push(message.text());
    });
    await provide(createPreview(page, testInfo.project.name));
    expect(problems).toEqual([]);
  },
});

export { expect };
