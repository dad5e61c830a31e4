import { createTestContext, runUntilSettled } from "../../../test/support/TestContext";
import { searchApps } from "./searchApps";

const search = (context, text, overrides = {}) =>
  runUntilSettled(searchApps(context, { text, platform: "iphone", country: "US", ...overrides }));

test("drops results of other platforms that Apple's filter lets through", async () => {
  const { context, catalog } = await createTestContext();
  catalog.addApp({ name: "Weather Phone" });
  catalog.addApp({ name: "Weather Universal", platforms: ["iphone", "ipad"] });

  expect(await search(context, "weather", { platform: "ipad" })).toMatchObject([{ name: "Weather Universal" }]);
});

test("sends URL metacharacters in the term as text", async () => {
  const { context, fakes } = await createTestContext();

  await search(context, "r&b #1 100% c++ &country=jp");

  const { searchParams } = fakes.fakeAppStore.requests[0].url;
  expect([searchParams.get("term"), ...searchParams.getAll("country")]).toEqual(["r&b #1 100% c++ &country=jp", "us"]);
});

test("uses the country of a pasted URL", async () => {
  const { context, catalog } = await createTestContext();
  catalog.addApp({ id: "281940292" });

  expect(await search(context, "https://apps.apple.com/se/app/id281940292")).toMatchObject([{ country: "SE" }]);
});

test.each(["281940292", "com.fieldnote.nimbus"])(
  "finds %s in a default country when the chosen one lacks it",
  async (text) => {
    const { context, catalog } = await createTestContext();
    catalog.addApp({ id: "281940292", bundleId: "com.fieldnote.nimbus" }, ["JP"]);

    expect(await search(context, text)).toMatchObject([{ id: "281940292", country: "JP" }]);
  },
);

test("returns nothing for an unknown id", async () => {
  const { context } = await createTestContext();

  expect(await search(context, "id281940292")).toEqual([]);
});

test.each(["2048", "Radar.io"])("finds the app named %s, although it looks like an id", async (name) => {
  const { context, catalog } = await createTestContext();
  catalog.addApp({ name });

  expect(await search(context, name)).toMatchObject([{ name }]);
});
