import { StyleSheet, View } from "react-native";
import { PILL_RADIUS } from "../../Theme/Layout";
import { getSeriesColor } from "../../Theme/Theme";
import { useTheme } from "../../Theme/ThemeContext";

export const LineSwatch = ({ colorIndex, isHollow }: { colorIndex: number; isHollow?: boolean }) => {
  const color = getSeriesColor(useTheme(), colorIndex);
  return <View style={[styles.swatch, { borderColor: color }, !isHollow && { backgroundColor: color }]} />;
};

const styles = StyleSheet.create({
  swatch: { width: 10, height: 10, borderWidth: 1.5, borderRadius: PILL_RADIUS },
});
