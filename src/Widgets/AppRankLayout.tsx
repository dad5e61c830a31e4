import { HStack, Image, RoundedRectangle, Spacer, Text, VStack } from "@expo/ui/swift-ui";
import {
  accessibilityElement,
  accessibilityLabel,
  clipShape,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  multilineTextAlignment,
  padding,
  resizable,
  widgetAccentedRenderingMode,
  widgetURL,
} from "@expo/ui/swift-ui/modifiers";
import type { WidgetEnvironment } from "expo-widgets";
import type { WidgetProps } from "./WidgetProps";

/** The `slot` parameter that app.config.ts declares. */
type Configuration = { slot: "first" | "second" | "third" };

/**
 * The small widget. Babel replaces this function with its source text, which runs in the widget extension: the body
 * can use only its parameters and the `@expo/ui` imports.
 */
export const AppRankLayout = (props: WidgetProps, environment: WidgetEnvironment<Configuration>) => {
  "widget";
  const row = props.list?.rows[{ first: 0, second: 1, third: 2 }[environment.configuration.slot]];
  const palette = props.palettes?.[environment.colorScheme ?? "light"];
  if (!row || !palette) return <Spacer modifiers={[containerBackground("clear", "widget")]} />;

  const rootModifiers = [
    padding({ all: 14 }),
    accessibilityElement("ignore"),
    accessibilityLabel(row.accessibilityLabel),
    widgetURL(row.url),
    containerBackground(palette.surface, "widget"),
  ];
  const titleModifiers = [font({ size: 13, weight: "semibold" }), foregroundStyle(palette.text), lineLimit(1)];
  const captionModifiers = [font({ size: 11 }), foregroundStyle(palette.secondaryText)];
  const iconFrame = frame({ width: 32, height: 32 });

  if (row.isPlaceholder) {
    return (
      <VStack spacing={6} modifiers={rootModifiers}>
        <Image systemName="plus.app" size={30} color={palette.primary} />
        <Text modifiers={titleModifiers}>{row.title}</Text>
        <Text modifiers={captionModifiers.concat(multilineTextAlignment("center"), lineLimit(2))}>{row.caption}</Text>
      </VStack>
    );
  }

  const rankColor = palette[row.rankColor];
  return (
    <VStack alignment="leading" spacing={0} modifiers={rootModifiers}>
      <HStack alignment="top">
        {row.iconUri ? (
          <Image
            uiImage={row.iconUri}
            modifiers={[
              resizable(),
              widgetAccentedRenderingMode("accentedDesaturated"),
              iconFrame,
              clipShape("roundedRectangle", 7),
            ]}
          />
        ) : (
          <RoundedRectangle cornerRadius={7} modifiers={[foregroundStyle(palette.surfaceVariant), iconFrame]} />
        )}
        <Spacer />
        <Text modifiers={[font({ size: 20 })]}>{row.flag}</Text>
      </HStack>
      <Spacer minLength={2} />
      <Text modifiers={titleModifiers}>{row.title}</Text>
      <HStack alignment="firstTextBaseline" spacing={6}>
        <Text
          modifiers={[
            font({ size: 34, weight: "bold" }),
            foregroundStyle(rankColor),
            minimumScaleFactor(0.6),
            lineLimit(1),
          ]}
        >
          {row.rankText}
        </Text>
        <Text modifiers={[font({ size: 14, weight: "semibold" }), foregroundStyle(palette[row.changeColor])]}>
          {row.changeText}
        </Text>
      </HStack>
      <Text modifiers={captionModifiers.concat(lineLimit(1))}>{row.caption}</Text>
      <Text modifiers={captionModifiers.concat(lineLimit(1))}>{row.asOfText}</Text>
    </VStack>
  );
};
