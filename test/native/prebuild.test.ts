import { AndroidConfig } from "expo/config-plugins";
import { runPrebuild } from "./runPrebuild";

let project;

beforeAll(() => {
  project = runPrebuild();
}, 300_000);

afterAll(() => project?.remove());

describe("iOS", () => {
  const readInfoPlist = () => project.readPlist("ios/Chartcrest/Info.plist");

  test.each(["Chartcrest", "ExpoWidgetsTarget"])("the only entitlement of %s is the app group", (target) => {
    expect(project.readPlist(`ios/${target}/${target}.entitlements`)).toEqual({
      "com.apple.security.application-groups": ["group.app.chartcrest"],
    });
  });

  test("the only permission of a release build is adding to Photos", () => {
    const { NSLocalNetworkUsageDescription, ...releaseInfo } = readInfoPlist();

    expect(Object.keys(releaseInfo).filter((key) => key.endsWith("UsageDescription"))).toEqual([
      "NSPhotoLibraryAddUsageDescription",
    ]);
    // A build phase of the development client removes the local network entry that has this text.
    expect(NSLocalNetworkUsageDescription).toContain("Expo Dev Launcher");
    expect(project.readText("ios/Chartcrest.xcodeproj/project.pbxproj")).toContain("Strip Local Network Keys");
  });

  test("the only background mode is the processing task", () => {
    expect(readInfoPlist()).toMatchObject({
      UIBackgroundModes: ["processing"],
      BGTaskSchedulerPermittedIdentifiers: ["com.expo.modules.backgroundtask.processing"],
    });
  });

  test("Live Activities are not declared", () => {
    expect(readInfoPlist()).not.toHaveProperty("NSSupportsLiveActivities");
  });

  test("the app handles the chartcrest scheme", () => {
    expect(readInfoPlist().CFBundleURLTypes[0].CFBundleURLSchemes).toContain("chartcrest");
  });

  test("the interface style follows the system", () => {
    expect(readInfoPlist().UIUserInterfaceStyle).toBe("Automatic");
  });

  test("the app runs on iPhone and iPad", () => {
    expect(project.readText("ios/Chartcrest.xcodeproj/project.pbxproj")).toContain('TARGETED_DEVICE_FAMILY = "1,2"');
  });

  test("the privacy manifest declares no tracking and no collected data", () => {
    expect(project.readPlist("ios/Chartcrest/PrivacyInfo.xcprivacy")).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });

  test("the project has a widget extension target under the app's bundle identifier", () => {
    const xcodeProject = project.readText("ios/Chartcrest.xcodeproj/project.pbxproj");

    expect(xcodeProject).toContain('productType = "com.apple.product-type.app-extension"');
    expect(xcodeProject).toMatch(/PRODUCT_BUNDLE_IDENTIFIER = "?app\.chartcrest\.widgets"?;/);
  });

  test.each([
    ["AppRank", "systemSmall"],
    ["MyApps", "systemMedium"],
    ["TopMovers", "systemMedium"],
  ])("the widget extension offers %s as %s", (name, family) => {
    expect(project.readText("ios/ExpoWidgetsTarget/index.swift")).toContain(`${name}()`);
    expect(project.readText(`ios/ExpoWidgetsTarget/${name}.swift`)).toContain(`.supportedFamilies([.${family}])`);
  });

  test("the app icon has a light and a dark image", () => {
    const { images } = JSON.parse(project.readText("ios/Chartcrest/Images.xcassets/AppIcon.appiconset/Contents.json"));

    expect(images.map((image) => image.appearances?.[0].value ?? "light")).toEqual(["light", "dark"]);
  });
});

describe("Android", () => {
  const readManifest = () =>
    AndroidConfig.Manifest.readAndroidManifestAsync(project.resolvePath("android/app/src/main/AndroidManifest.xml"));

  const readPermissionNames = async (mergeRule: string | undefined) =>
    (await readManifest()).manifest["uses-permission"]
      .filter(({ $ }) => $["tools:node"] === mergeRule)
      .map(({ $ }) => $["android:name"].replace("android.permission.", ""))
      .sort();

  test("the app's manifest requests only network, vibration and legacy image saving", async () => {
    expect(await readPermissionNames(undefined)).toEqual(["INTERNET", "VIBRATE", "WRITE_EXTERNAL_STORAGE"]);
  });

  test("the libraries' photo reading, biometric and push permissions are removed at merge", async () => {
    expect(await readPermissionNames("remove")).toEqual(
      expect.arrayContaining([
        "READ_EXTERNAL_STORAGE",
        "READ_MEDIA_VISUAL_USER_SELECTED",
        "USE_BIOMETRIC",
        "com.google.android.c2dm.permission.RECEIVE",
      ]),
    );
  });

  test("the app handles the chartcrest scheme", async () => {
    expect(AndroidConfig.Scheme.getSchemesFromManifest(await readManifest())).toEqual(["chartcrest"]);
  });

  test("the manifest declares no widget", () => {
    expect(project.readText("android/app/src/main/AndroidManifest.xml")).not.toContain("appwidget");
  });

  test("the launcher icon is adaptive and has a monochrome layer", () => {
    const icon = project.readText("android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml");

    expect(icon.match(/<(background|foreground|monochrome)/g)).toEqual(["<background", "<foreground", "<monochrome"]);
  });

  test("notifications have their own icon", () => {
    expect(project.hasFile("android/app/src/main/res/drawable-xxxhdpi/notification_icon.png")).toBe(true);
  });
});
