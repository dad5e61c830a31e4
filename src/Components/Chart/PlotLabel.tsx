import { StyleSheet } from "react-native";
import type { ComponentProps } from "react";
import { AppText } from "../AppText";

export const PLOT_LABEL_HEIGHT = 16;

/** A small label at an absolute position in a chart. Font scaling is capped, since adjacent labels do not move. */
export const PlotLabel = ({ style, ...props }: ComponentProps<typeof AppText>) => (
  <AppText
    variant="badge"
    weight="regular"
    color="secondaryText"
    numberOfLines={1}
    maxFontSizeMultiplier={1.1}
    style={[styles.label, style]}
    {...props}
  />
);

const styles = StyleSheet.create({
  label: { position: "absolute", fontSize: 11, textAlign: "center" },
});
