import { StyleSheet, View } from "react-native";
import { useTheme } from "../../src/Theme/ThemeContext";
import type { PreviewControls } from "./PreviewControls";

declare global {
  interface Window {
    /** Set by the page that runs the app, and read by the panel through the iframe. */
    previewControls?: Promise<PreviewControls>;
  }
}

type PhoneFrameProps = { url: string; onReady(controls: PreviewControls): void };

const SCREEN_WIDTH = 390;
const SCREEN_HEIGHT = 844;
const SCREEN_RADIUS = 22;
const BEZEL_WIDTH = 12;

/** An iframe gives the app a window of phone size, so that its dimensions, sheets and dialogs are a phone's. */
export const PhoneFrame = ({ url, onReady }: PhoneFrameProps) => (
  <View style={styles.bezel}>
    <iframe
      title="Chartcrest"
      src={url}
      onLoad={(event) => void event.currentTarget.contentWindow?.previewControls?.then(onReady)}
      style={{
        flex: 1,
        width: SCREEN_WIDTH,
        border: 0,
        borderRadius: SCREEN_RADIUS,
        background: useTheme().background,
      }}
    />
  </View>
);

const styles = StyleSheet.create({
  bezel: {
    height: SCREEN_HEIGHT + 2 * BEZEL_WIDTH,
    maxHeight: "100%",
    padding: BEZEL_WIDTH,
    borderRadius: SCREEN_RADIUS + BEZEL_WIDTH,
    backgroundColor: "#2B2F40",
  },
});
