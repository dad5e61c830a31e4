import { HStack, Image, Link, RoundedRectangle, Spacer, Text, VStack } from "@expo/ui/swift-ui";
import {
  accessibilityLabel,
  clipShape,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  layoutPriority,
  lineLimit,
  multilineTextAlignment,
  padding,
  resizable,
  widgetAccentedRenderingMode,
  widgetURL,
} from "@expo/ui/swift-ui/modifiers";
import type { WidgetEnvironment } from "expo-widgets";
import type { WidgetRow } from "../Model/WidgetSnapshot";
import type { WidgetProps } from "./WidgetProps";

/** Both medium widgets. As in `AppRankLayout`, the body can use only its parameters and the `@expo/ui` imports. */
export const RankListLayout = (props: WidgetProps, environment: WidgetEnvironment) => {
  "widget";
  const list = props.list;
  const palette = props.palettes?.[environment.colorScheme ?? "light"];
  if (!list || !palette) return <Spacer modifiers={[containerBackground("clear", "widget")]} />;

  const renderLine = (text: string, size: number, weight: "regular" | "semibold" | "bold", color: string) => (
    <Text modifiers={[font({ size, weight }), foregroundStyle(color), lineLimit(1)]}>{text}</Text>
  );

  const renderIcon = (row: WidgetRow) => {
    const iconFrame = frame({ width: 30, height: 30 });
    if (row.isPlaceholder) {
      return <Image systemName="plus.app" size={26} color={palette.primary} modifiers={[iconFrame]} />;
    }
    if (!row.iconUri) {
      return <RoundedRectangle cornerRadius={7} modifiers={[foregroundStyle(palette.surfaceVariant), iconFrame]} />;
    }
    const tintMode = widgetAccentedRenderingMode("accentedDesaturated");
    return (
      <Image uiImage={row.iconUri} modifiers={[resizable(), tintMode, iconFrame, clipShape("roundedRectangle", 7)]} />
    );
  };

  const renderRow = (row: WidgetRow, index: number) => (
    <Link key={index} destination={row.url} modifiers={[accessibilityLabel(row.accessibilityLabel)]}>
      <HStack spacing={8} modifiers={[padding({ top: 7 })]}>
        {renderIcon(row)}
        <VStack alignment="leading" spacing={0}>
          {renderLine(row.title, 13, "semibold", palette.text)}
          {renderLine(`${row.flag} ${row.caption}`.trim(), 11, "regular", palette.secondaryText)}
        </VStack>
        <Spacer minLength={0} />
        <HStack modifiers={[layoutPriority(1)]}>{renderLine(row.rankText, 19, "bold", palette[row.rankColor])}</HStack>
        <HStack modifiers={[frame({ width: 38, alignment: "trailing" })]}>
          {renderLine(row.changeText, 13, "semibold", palette[row.changeColor])}
        </HStack>
      </HStack>
    </Link>
  );

  const emptyState = (
    <VStack>
      <Spacer />
      <Text modifiers={[font({ size: 13 }), foregroundStyle(palette.secondaryText), multilineTextAlignment("center")]}>
        {list.emptyText}
      </Text>
    </VStack>
  );

  return (
    <VStack
      spacing={0}
      modifiers={[
        padding({ horizontal: 16, vertical: 13 }),
        widgetURL(list.url),
        containerBackground(palette.surface, "widget"),
      ]}
    >
      <HStack>
        {renderLine(list.title, 13, "bold", palette.primary)}
        <Spacer />
        {renderLine(list.asOfText, 11, "regular", palette.secondaryText)}
      </HStack>
      {list.rows.length > 0 ? list.rows.map(renderRow) : emptyState}
      <Spacer minLength={0} />
    </VStack>
  );
};
