import once from "lodash/once";
import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import vm from "node:vm";
// Before the host, whose imports run the mock factories.
import { appGroup, mockExpoFileSystem, mockExpoWidgets } from "../fakes/FakeExpoWidgets";
import { createWidgetHost } from "../../src/Widgets/ExpoWidgetHost.ios";

jest.mock("expo-widgets", () => mockExpoWidgets);
jest.mock("expo-file-system", () => mockExpoFileSystem);
// Babel turns each layout into a string, so the app never calls these imports. The runtime has the real ones.
jest.mock("@expo/ui/swift-ui", () => ({}));
jest.mock("@expo/ui/swift-ui/modifiers", () => ({}));

const PROJECT_ROOT = path.resolve(__dirname, "../..");

/** Builds the JavaScript that the widget extension runs, with the script that Xcode calls, and evaluates it. */
const loadRuntime = once(() => {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), "chartcrest-widgets-"));
  const bundlePath = path.join(outputDirectory, "ExpoWidgets.bundle");
  const scriptPath = path.join(PROJECT_ROOT, "node_modules/expo-widgets/scripts/build-bundle.mjs");
  execFileSync(process.execPath, [scriptPath, PROJECT_ROOT, "--bundle-output", bundlePath, "--max-workers", "1"], {
    env: { ...process.env, NODE_ENV: "production", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    stdio: "pipe",
  });
  const runtime = vm.createContext({});
  vm.runInContext(readFileSync(bundlePath, "utf8"), runtime);
  rmSync(outputDirectory, { recursive: true });
  return runtime;
});

/** The real iOS widget host over an empty app group. */
export const createIosWidgetHost = () => {
  appGroup.fileUris.clear();
  appGroup.download = async () => {};
  return createWidgetHost();
};

const flattenTree = (node) => (node ? [node, ...[node.props.children].flat().flatMap(flattenTree)] : []);

/** Evaluates the stored layout and props of widget `name`, as the extension does. */
export const renderWidget = (name: string, { slot = "first", colorScheme = "light" } = {}) => {
  const { layout, props } = appGroup.widgets.get(name);
  const runtime = loadRuntime();
  runtime.__expoWidgetLayout = vm.runInContext(`(${layout})`, runtime);
  const root = JSON.parse(JSON.stringify(runtime.__expoWidgetRender(props, { colorScheme, configuration: { slot } })));
  const nodes = flattenTree(root);
  const listProps = (propName: string) => nodes.map((node) => node.props[propName]).filter(Boolean);
  const findModifier = (node, type: string) => node.props.modifiers.find(({ $type }) => $type === type);
  const findText = (text: string) => nodes.find((node) => node.props.text === text);
  return {
    texts: listProps("text"),
    imageUris: listProps("uiImage"),
    rowUrls: listProps("destination"),
    url: findModifier(root, "widgetURL")?.url,
    backgroundColor: findModifier(root, "containerBackground").style.color,
    getTextColor: (text: string) => findModifier(findText(text), "foregroundStyle").style.color,
  };
};
