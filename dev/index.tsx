import { registerRootComponent } from "expo";
import { Suspense, use } from "react";
import { App } from "../src/App";
import { loadPreview } from "./loadPreview";
import { PanelPage } from "./Panel/PanelPage";
import { parsePreviewOptions } from "./PreviewOptions";

/** Wider than a tablet in portrait. The width is read once, so resizing the window does not restart the app. */
const MIN_PANEL_WINDOW_WIDTH = 900;

const options = parsePreviewOptions(window.location.search, process.env.EXPO_PUBLIC_APP_STORE_URL);

const PreviewApp = ({ preview }: { preview: ReturnType<typeof loadPreview> }) => (
  <App dependencies={use(preview).dependencies} />
);

if (window.innerWidth >= MIN_PANEL_WINDOW_WIDTH) {
  registerRootComponent(() => <PanelPage url={window.location.href} scenarioName={options.scenarioName} />);
} else {
  const preview = loadPreview(options);
  window.previewControls = preview.then(({ controls }) => controls);
  registerRootComponent(() => (
    <Suspense>
      <PreviewApp preview={preview} />
    </Suspense>
  ));
}
