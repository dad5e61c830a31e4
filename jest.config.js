// Calendar-day rules depend on the time zone, so every machine runs the tests in the same one.
process.env.TZ = "UTC";

const ESM_PACKAGES = [
  "react-native",
  "@react-native",
  "@react-navigation",
  "standard-navigation",
  "expo",
  "@expo",
  "@shopify/flash-list",
  "@noble",
  "@scure",
  "@hookform",
  "jose",
  "p-map",
];

const sharedOptions = {
  transform: {
    "\\.[jt]sx?$": [
      "babel-jest",
      { caller: { name: "metro", bundler: "metro", platform: "ios", supportsReactCompiler: true } },
    ],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${ESM_PACKAGES.join("|")}))`,
    "/node_modules/@react-native/babel-preset/",
  ],
};

const RESET_TIMERS_FILE = "<rootDir>/test/support/resetFakeTimers.js";

const fakeTimers = { enableGlobally: true, now: Date.parse("2027-01-10T12:00:00Z") };

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedOptions,
      displayName: "logic",
      testMatch: ["<rootDir>/{src,dev,test}/**/*.test.ts"],
      testPathIgnorePatterns: ["<rootDir>/test/samples/", "<rootDir>/test/native/"],
      setupFilesAfterEnv: [RESET_TIMERS_FILE],
      fakeTimers,
    },
    {
      ...sharedOptions,
      displayName: "screens",
      preset: "jest-expo",
      testMatch: ["<rootDir>/{src,test}/**/*.test.tsx"],
      resolver: "react-native-worklets/jest/resolver",
      setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/test/support/mockNativeViews.js"],
      setupFilesAfterEnv: [RESET_TIMERS_FILE, "<rootDir>/test/support/failOnConsoleOutput.js"],
      fakeTimers,
    },
    { ...sharedOptions, displayName: "samples", testMatch: ["<rootDir>/test/samples/*.test.ts"] },
    { ...sharedOptions, displayName: "native", testMatch: ["<rootDir>/test/native/*.test.ts"] },
  ],
};
