import { StyleSheet, View, type TextStyle } from "react-native";
import { AppIcon } from "../../Components/AppIcon";
import { AppText } from "../../Components/AppText";
import { Icon } from "../../Components/Icon";
import type { WidgetColor, WidgetList, WidgetRow } from "../../Model/WidgetSnapshot";
import { useTheme } from "../../Theme/ThemeContext";
import type { FontWeight } from "../../Theme/Typography";
import { WIDGET_PALETTES } from "../../Theme/WidgetPalettes";

// The sizes repeat those of the SwiftUI layouts in src/Widgets, which cannot render inside the app.

type WidgetTextProps = {
  size: number;
  weight?: FontWeight;
  color?: WidgetColor;
  lineCount?: number;
  style?: TextStyle;
  children: string;
};

const WidgetText = ({ size, weight, color = "secondaryText", lineCount = 1, style, children }: WidgetTextProps) => {
  const palette = WIDGET_PALETTES[useTheme().variant];
  return (
    <AppText
      weight={weight}
      numberOfLines={lineCount}
      allowFontScaling={false}
      style={[{ fontSize: size, lineHeight: Math.round(size * 1.22), color: palette[color] }, style]}
    >
      {children}
    </AppText>
  );
};

const RowIcon = ({ row, size }: { row: WidgetRow; size: number }) =>
  row.isPlaceholder ? (
    <Icon name="plus-box-outline" size={size} color="primary" />
  ) : (
    <AppIcon app={{ name: row.title, iconUrl: row.iconUri || null }} size={size} />
  );

const RowTitle = ({ row }: { row: WidgetRow }) => (
  <WidgetText size={13} weight="semibold" color="text">
    {row.title}
  </WidgetText>
);

export const AppRankPreview = ({ row }: { row: WidgetRow }) => {
  const frame = [styles.widget, styles.small, { backgroundColor: useTheme().surface }];
  if (row.isPlaceholder) {
    return (
      <View accessible aria-label={row.accessibilityLabel} style={[frame, styles.centered]}>
        <RowIcon row={row} size={34} />
        <RowTitle row={row} />
        <WidgetText size={11} lineCount={2} style={styles.centeredText}>
          {row.caption}
        </WidgetText>
      </View>
    );
  }
  return (
    <View accessible aria-label={row.accessibilityLabel} style={frame}>
      <View style={[styles.header, styles.fill]}>
        <RowIcon row={row} size={32} />
        <WidgetText size={20}>{row.flag}</WidgetText>
      </View>
      <RowTitle row={row} />
      <View style={styles.rankLine}>
        <WidgetText size={row.rankText.length > 3 ? 30 : 34} weight="bold" color={row.rankColor}>
          {row.rankText}
        </WidgetText>
        <WidgetText size={14} weight="semibold" color={row.changeColor}>
          {row.changeText}
        </WidgetText>
      </View>
      <WidgetText size={11}>{row.caption}</WidgetText>
      <WidgetText size={11}>{row.asOfText}</WidgetText>
    </View>
  );
};

const RankListRow = ({ row }: { row: WidgetRow }) => (
  <View accessible aria-label={row.accessibilityLabel} style={styles.listRow}>
    <RowIcon row={row} size={30} />
    <View style={styles.fill}>
      <RowTitle row={row} />
      <WidgetText size={11}>{`${row.flag} ${row.caption}`.trim()}</WidgetText>
    </View>
    <WidgetText size={19} weight="bold" color={row.rankColor}>
      {row.rankText}
    </WidgetText>
    <WidgetText size={13} weight="semibold" color={row.changeColor} style={styles.change}>
      {row.changeText}
    </WidgetText>
  </View>
);

export const RankListPreview = ({ list }: { list: WidgetList }) => (
  <View style={[styles.widget, styles.medium, { backgroundColor: useTheme().surface }]}>
    <View style={[styles.header, styles.listHeader]}>
      <WidgetText size={13} weight="bold" color="primary">
        {list.title}
      </WidgetText>
      <WidgetText size={11}>{list.asOfText}</WidgetText>
    </View>
    {list.rows.map((row, index) => (
      <RankListRow key={index} row={row} />
    ))}
    {list.rows.length === 0 && (
      <View style={[styles.fill, styles.centered]}>
        <WidgetText size={13} lineCount={2} style={styles.centeredText}>
          {list.emptyText}
        </WidgetText>
      </View>
    )}
  </View>
);

const styles = StyleSheet.create({
  widget: { height: 154, borderRadius: 22 },
  small: { width: 154, padding: 14 },
  medium: { width: 338, maxWidth: "100%", paddingHorizontal: 16, paddingVertical: 13 },
  fill: { flex: 1 },
  centered: { alignItems: "center", justifyContent: "center", gap: 6 },
  centeredText: { textAlign: "center" },
  header: { flexDirection: "row", justifyContent: "space-between" },
  listHeader: { alignItems: "center" },
  rankLine: { flexDirection: "row", alignItems: "baseline", gap: 6 },
  listRow: { flexDirection: "row", alignItems: "center", gap: 8, paddingTop: 7 },
  change: { width: 38, textAlign: "right" },
});
