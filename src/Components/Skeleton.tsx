import range from "lodash/range";
import type { ReactNode } from "react";
import { StyleSheet, View, type DimensionValue } from "react-native";
import { GAP, PILL_RADIUS } from "../Theme/Layout";
import { useTheme } from "../Theme/ThemeContext";
import { ICON_RADIUS_RATIO } from "./AppIcon";
import { ListSection } from "./List";

type SkeletonProps = { width: DimensionValue; height: number; radius?: number };

/** A block that stands where content will load. */
export const Skeleton = ({ width, height, radius = PILL_RADIUS }: SkeletonProps) => (
  <View style={{ width, height, borderRadius: radius, backgroundColor: useTheme().surfaceVariant }} />
);

type SkeletonRowsProps = {
  rowCount: number;
  rowHeight?: number;
  iconSize?: number;
  renderLeading?(index: number): ReactNode;
};

/** A card of rows in the shape of `AppRow`. */
export const SkeletonRows = ({ rowCount, iconSize = 48, rowHeight, renderLeading }: SkeletonRowsProps) => (
  <View accessible role="progressbar" aria-label="Loading">
    <ListSection>
      {range(rowCount).map((index) => (
        <View key={index} style={[styles.row, { height: rowHeight ?? iconSize + 20 }]}>
          {renderLeading?.(index)}
          <Skeleton width={iconSize} height={iconSize} radius={iconSize * ICON_RADIUS_RATIO} />
          <View style={styles.lines}>
            <Skeleton width={`${70 - (index % 3) * 12}%`} height={14} />
            <Skeleton width={`${40 + (index % 2) * 10}%`} height={10} />
          </View>
        </View>
      ))}
    </ListSection>
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: GAP },
  lines: { flex: 1, gap: 8 },
});
