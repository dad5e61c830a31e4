import { Text, type TextProps } from "react-native";
import type { ThemeColors } from "../Theme/Theme";
import { useTheme } from "../Theme/ThemeContext";
import { FONT_FAMILIES, TEXT_VARIANTS, type FontWeight, type TextVariant } from "../Theme/Typography";

type AppTextProps = TextProps & {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: keyof ThemeColors;
  /** Tabular figures, for numbers that align in a column or change in place. */
  isTabular?: boolean;
};

export const AppText = ({ variant = "body", weight, color = "text", isTabular, style, ...props }: AppTextProps) => {
  const theme = useTheme();
  const { fontSize, lineHeight, maxScale, weight: defaultWeight } = TEXT_VARIANTS[variant];
  return (
    <Text
      maxFontSizeMultiplier={maxScale}
      style={[
        { fontSize, lineHeight, fontFamily: FONT_FAMILIES[weight ?? defaultWeight], color: theme[color] },
        isTabular && { fontVariant: ["tabular-nums"] },
        style,
      ]}
      {...props}
    />
  );
};
