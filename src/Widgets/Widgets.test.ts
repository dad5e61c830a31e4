import { appGroup } from "../../test/fakes/FakeExpoWidgets";
import { createTrackingScenario } from "../../test/support/TrackingScenario";
import { createIosWidgetHost, renderWidget } from "../../test/support/WidgetRuntime";
import { updateWidgets } from "../Services/Widgets/updateWidgets";
import { setWidgetSlot } from "../Services/Widgets/WidgetSlots";

const ICON_URI = "file:///group/ExpoWidgets/httpsiconsexample1000000001100x100bbjpg";
const APP_URL = "chartcrest://tracked/1000000001?chart=iphone%7CUS%7C6001%7Cfree";

/** Nimbus Weather in the first slot, after it moved through `ranks` an hour apart. */
const createWidgetScenario = async (firstRank: number | null, ...laterRanks: (number | null)[]) => {
  const scenario = await createTrackingScenario(firstRank);
  for (const rank of laterRanks) await scenario.moveTo(rank);
  const context = { ...scenario.context, widgetHost: createIosWidgetHost() };
  await setWidgetSlot(context, { slotIndex: 0, appId: scenario.app.id });
  return context;
};

beforeEach(() => jest.setSystemTime(Date.parse("2027-01-10T12:00:00Z")));

describe("App Rank", () => {
  test("shows a ranked app's flag, name, rank, change, chart and time", async () => {
    await updateWidgets(await createWidgetScenario(14, 8));

    expect(renderWidget("AppRank")).toMatchObject({
      texts: ["🇺🇸", "Nimbus Weather", "#8", "↑6", "Weather · iPhone", "As of Jan 10, 13:00"],
      imageUris: [ICON_URI],
      url: APP_URL,
    });
  });

  test("shows an unranked app as 100+", async () => {
    await updateWidgets(await createWidgetScenario(null));

    expect(renderWidget("AppRank").texts).toEqual([
      "🇺🇸",
      "Nimbus Weather",
      "100+",
      "Weather · iPhone",
      "As of Jan 10, 12:00",
    ]);
  });

  test("asks for an app in an unset slot, and opens the widget settings", async () => {
    await updateWidgets(await createWidgetScenario(8));

    expect(renderWidget("AppRank", { slot: "second" })).toMatchObject({
      texts: ["Choose an app", "From the apps you track"],
      url: "chartcrest://widgets",
    });
  });
});

describe("My Apps", () => {
  const UNSET_ROW = ["Choose an app", "From the apps you track"];

  test("shows a ranked app, and asks for an app in each unset slot", async () => {
    await updateWidgets(await createWidgetScenario(8, 11));

    expect(renderWidget("MyApps").texts).toEqual([
      ...["My Apps", "As of Jan 10, 13:00"],
      ...["Nimbus Weather", "🇺🇸 Weather · iPhone", "#11", "↓3"],
      ...UNSET_ROW,
      ...UNSET_ROW,
    ]);
  });

  test("shows an app that left the chart as 100+", async () => {
    await updateWidgets(await createWidgetScenario(90, null));

    expect(renderWidget("MyApps").texts.slice(2, 6)).toEqual(["Nimbus Weather", "🇺🇸 Weather · iPhone", "100+", "↓Out"]);
  });

  test("links each row to its own screen", async () => {
    await updateWidgets(await createWidgetScenario(8));

    expect(renderWidget("MyApps").rowUrls).toEqual([APP_URL, "chartcrest://widgets", "chartcrest://widgets"]);
  });
});

describe("Top Movers", () => {
  test("shows the two largest rises, then the largest fall", async () => {
    await updateWidgets(await createWidgetScenario(14, 8));

    expect(renderWidget("TopMovers").texts).toEqual([
      ...["Top Movers", "As of Jan 10, 13:00"],
      ...["Filler 14", "🇺🇸 Weather · iPhone", "#14", "NEW"],
      ...["Nimbus Weather", "🇺🇸 Weather · iPhone", "#8", "↑6"],
      ...["Filler 8", "🇺🇸 Weather · iPhone", "100+", "↓Out"],
    ]);
  });

  test("links a tracked app to its history and any other app to its details", async () => {
    await updateWidgets(await createWidgetScenario(14, 8));

    expect(renderWidget("TopMovers").rowUrls.slice(0, 2)).toEqual([
      "chartcrest://app/9000000013?country=US&platform=iphone&list=free",
      APP_URL,
    ]);
  });

  test("explains why it is empty before a chart has changed", async () => {
    await updateWidgets(await createWidgetScenario(8));

    expect(renderWidget("TopMovers")).toMatchObject({
      texts: ["Top Movers", "Movers appear when a chart you track changes."],
      url: "chartcrest://movers",
    });
  });
});

describe.each(["AppRank", "MyApps"])("%s", (name) => {
  test.each([
    ["light", "#FFFFFF", "#3B4BD8", "#0B7A43"],
    ["dark", "#1B1E29", "#A3AEFF", "#5ED69A"],
  ])("uses the %s colours", async (colorScheme, ...expectedColors) => {
    await updateWidgets(await createWidgetScenario(14, 8));

    const widget = renderWidget(name, { colorScheme });

    expect([widget.backgroundColor, widget.getTextColor("#8"), widget.getTextColor("↑6")]).toEqual(expectedColors);
  });

  test("renders the system's placeholder, which has no props", () => {
    createIosWidgetHost();

    expect(renderWidget(name).texts).toEqual([]);
  });

  test("shows the rank when the icon cannot be downloaded", async () => {
    const context = await createWidgetScenario(8);
    appGroup.download = () => Promise.reject(new Error("UnableToDownload"));

    await updateWidgets(context);

    expect(renderWidget(name)).toMatchObject({ texts: expect.arrayContaining(["#8"]), imageUris: [] });
  });
});

describe("icons", () => {
  test("an icon is downloaded once", async () => {
    const context = await createWidgetScenario(8);
    appGroup.download = jest.fn();

    await updateWidgets(context);
    await updateWidgets(context);

    expect(appGroup.download.mock.calls).toEqual([["https://icons.example/1000000001/100x100bb.jpg"]]);
  });

  test("an icon that no widget shows is deleted", async () => {
    const context = await createWidgetScenario(8);
    await updateWidgets(context);
    await setWidgetSlot(context, { slotIndex: 0, appId: null });

    await updateWidgets(context);

    expect([...appGroup.fileUris]).toEqual([]);
  });

  test("a slow download does not restore the content that a later update replaced", async () => {
    const context = await createWidgetScenario(8);
    appGroup.download = () => new Promise((resolve) => setTimeout(resolve, 5000));
    void updateWidgets(context);
    await setWidgetSlot(context, { slotIndex: 0, appId: null });
    await updateWidgets(context);

    await jest.advanceTimersByTimeAsync(5000);

    expect(renderWidget("AppRank").texts[0]).toBe("Choose an app");
  });
});
