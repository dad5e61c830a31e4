const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");
const typescriptEslint = require("typescript-eslint");

const TEST_FILES = ["**/*.test.ts", "**/*.test.tsx"];

/** The directories of src/ that each layer may import, besides itself. */
const ALLOWED_IMPORTS = {
  Model: [],
  Device: ["Model", "Database/Database.ts"],
  Api: ["Model"],
  Database: ["Model"],
  Theme: ["Model"],
  Widgets: ["Model", "Device", "Theme"],
  Services: ["Model", "Device", "Api", "Database"],
  Components: ["Model", "Theme"],
  Hooks: ["Model", "Device", "Api", "Database", "Services"],
  Screens: ["Model", "Theme", "Components", "Hooks", "Navigation/Routes.ts"],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedPaths]) => ({
  target: `./src/${layer}`,
  from: "./src",
  except: [layer, ...allowedPaths].map((path) => `./${path}`),
  message: `${layer} may import only: ${allowedPaths.join(", ") || "itself"}.`,
}));

const HERMES_MESSAGE = "Hermes does not implement this.";

const importByPath = ["lodash", "date-fns", "@expo/vector-icons", "@expo-google-fonts/inter"].map((name) => ({
  name,
  message: "Import by path; Metro does not tree-shake the package root.",
}));

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", "ios", "android", "screenshots", "test-results"]),
  expoConfig,
  {
    files: ["**/*.ts", "**/*.tsx"],
    extends: [typescriptEslint.configs.strict],
    rules: { "@typescript-eslint/no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }] },
  },
  { files: ["**/*.js"], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  { rules: { "import/no-named-as-default-member": "off", "import/no-named-as-default": "off" } },
  {
    files: ["index.ts", "src/**/*.ts", "src/**/*.tsx"],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/no-unsafe-assignment": "error",
      "@typescript-eslint/no-unsafe-return": "error",
      "@typescript-eslint/consistent-type-imports": "error",
      // A component that React Compiler cannot compile silently loses its memoization.
      "react-hooks/todo": "error",
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            ...layerZones,
            { target: ["./src", "./index.ts"], from: ["./dev", "./test"], message: "The app ships without fakes." },
            {
              target: "./src/!(Device)/**",
              from: "./src/Device/Adapters",
              message: "Only index.ts imports adapters; import the interface.",
            },
          ],
        },
      ],
      "no-restricted-imports": ["error", { paths: importByPath }],
      "no-restricted-globals": [
        "error",
        ...["crypto", "Buffer", "Iterator"].map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      "no-restricted-properties": [
        "error",
        ...[
          { property: "toSorted" },
          { property: "formatToParts" },
          { object: "Object", property: "groupBy" },
          { object: "Map", property: "groupBy" },
          { object: "Array", property: "fromAsync" },
          ...["DisplayNames", "RelativeTimeFormat", "Segmenter", "PluralRules"].map((property) => ({
            object: "Intl",
            property,
          })),
        ].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
      ],
      "no-restricted-syntax": [
        "error",
        { selector: "Literal[regex.flags=/v/]", message: HERMES_MESSAGE },
        {
          selector:
            "MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!='Object'][property.name!='next']",
          message: `Iterator helpers: ${HERMES_MESSAGE} Spread the iterator into an array.`,
        },
        {
          selector: "Property[key.name='signDisplay'], Property[key.name='notation']",
          message: "Intl.NumberFormat on iOS ignores this option.",
        },
      ],
    },
  },
  {
    files: ["src/{Model,Api,Database,Services}/**"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": [
        "error",
        {
          paths: importByPath,
          patterns: [{ regex: "^(react|expo|@expo|@react)", message: "This layer runs without React and Expo." }],
        },
      ],
    },
  },
]);
