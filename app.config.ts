import type { ExpoConfig } from "expo/config";

const VARIANTS = {
  development: { name: "Chartcrest Dev", identifier: "app.chartcrest.dev" },
  preview: { name: "Chartcrest Preview", identifier: "app.chartcrest.preview" },
  production: { name: "Chartcrest", identifier: "app.chartcrest" },
};

const isVariant = (value: string): value is keyof typeof VARIANTS => Object.hasOwn(VARIANTS, value);

const variant = process.env.APP_VARIANT ?? "production";
if (!isVariant(variant)) {
  throw new Error(`APP_VARIANT must be one of ${Object.keys(VARIANTS).join(", ")}; received "${variant}"`);
}
const { name, identifier } = VARIANTS[variant];

const PRIMARY_COLOR = "#3B4BD8";

/** Each `name` matches a `createWidget` call in src/Widgets. */
const WIDGETS = [
  {
    name: "AppRank",
    displayName: "App Rank",
    description: "One app's rank in one country.",
    ios: {
      supportedFamilies: ["systemSmall"],
      contentMarginsDisabled: true,
      configuration: {
        title: "App Rank",
        parameters: {
          slot: {
            title: "Show",
            type: "enum",
            default: "first",
            values: [
              { name: "First app", value: "first" },
              { name: "Second app", value: "second" },
              { name: "Third app", value: "third" },
            ],
          },
        },
      },
    },
  },
  {
    name: "MyApps",
    displayName: "My Apps",
    description: "The ranks of three tracked apps.",
    ios: { supportedFamilies: ["systemMedium"], contentMarginsDisabled: true },
  },
  {
    name: "TopMovers",
    displayName: "Top Movers",
    description: "The biggest moves in the charts you track.",
    ios: { supportedFamilies: ["systemMedium"], contentMarginsDisabled: true },
  },
];

/** Apple's required-reason APIs that the linked libraries call, with the reason codes that apply to this app. */
const ACCESSED_API_REASONS = {
  NSPrivacyAccessedAPICategoryUserDefaults: ["CA92.1", "1C8F.1"],
  NSPrivacyAccessedAPICategoryFileTimestamp: ["C617.1", "3B52.1"],
  NSPrivacyAccessedAPICategoryDiskSpace: ["E174.1"],
  NSPrivacyAccessedAPICategorySystemBootTime: ["35F9.1"],
};

/** Requested by the project template or by a library's manifest, and unused by the app. */
const BLOCKED_ANDROID_PERMISSIONS = [
  "android.permission.ACCESS_WIFI_STATE",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.READ_MEDIA_VISUAL_USER_SELECTED",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.USE_BIOMETRIC",
  "android.permission.USE_FINGERPRINT",
  "com.google.android.c2dm.permission.RECEIVE",
];

const config: ExpoConfig = {
  name,
  slug: "chartcrest",
  version: "1.0.0",
  scheme: "chartcrest",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: identifier,
    appleTeamId: process.env.APPLE_TEAM_ID,
    buildNumber: "1",
    supportsTablet: true,
    icon: { light: "./assets/icon.png", dark: "./assets/icon-dark.png" },
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: category,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: identifier,
    versionCode: 1,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: PRIMARY_COLOR,
    },
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
  },
  plugins: [
    "./plugins/withoutUnusedCapabilities",
    "expo-background-task",
    ["expo-dev-client", { addGeneratedScheme: variant === "development" }],
    [
      "expo-media-library",
      {
        photosPermission: false,
        savePhotosPermission: "Chartcrest saves the ranking cards you choose to your photo library.",
        granularPermissions: [],
      },
    ],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: PRIMARY_COLOR }],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 120,
        backgroundColor: "#F2F3F9",
        dark: { image: "./assets/splash-icon.png", backgroundColor: "#101219" },
      },
    ],
    [
      "expo-widgets",
      { bundleIdentifier: `${identifier}.widgets`, groupIdentifier: `group.${identifier}`, widgets: WIDGETS },
    ],
  ],
};

export default config;
