import { format } from "date-fns/format";
import { StyleSheet, Text, View, type TextProps } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";
import { AppIcon } from "../../Components/AppIcon";
import { Sparkline } from "../../Components/Chart/Sparkline";
import { LIST_NAMES } from "../../Model/Chart";
import { getCountryFlag, getCountryName } from "../../Model/Country";
import { joinCaption } from "../../Model/Format";
import { countCharacters, FIELD_CHARACTER_LIMIT } from "../../Model/Keywords/Keyword";
import { PLATFORM_NAMES } from "../../Model/Platform";
import { CARD_ASPECT_RATIO, formatRankScope, type SharedRank } from "../../Model/ShareCard";
import type { Snapshot } from "../../Model/Snapshot";
import { CARD_PALETTES, type CardPalette } from "../../Theme/CardPalette";
import { THEMES, type ThemeVariant } from "../../Theme/Theme";
import { ThemeContext } from "../../Theme/ThemeContext";
import { FONT_FAMILIES, type FontWeight } from "../../Theme/Typography";

export type CardContent = SharedRank & { trend: Snapshot[]; variant: ThemeVariant };

type RankCardProps = { content: CardContent; width: number; onIconSettled?(): void };

/** Every length is given for a card of this width, and scaled to the actual one. */
const DESIGN_WIDTH = 360;
const PADDING = 26;
const ICON_PIXEL_SIZE = 512;

/** The artwork, opaque and with square corners. Its layout depends on `width` only, not on the system text size. */
export const RankCard = ({ content, width, onIconSettled }: RankCardProps) => {
  const { app, chartId, rank, rankedAt, trend, variant } = content;
  const { country, platform, list, categoryId } = chartId;
  const palette = CARD_PALETTES[variant];
  const scale = width / DESIGN_WIDTH;
  const height = width / CARD_ASPECT_RATIO;
  const styles = getStyles(palette, scale);
  const isNameLong = countCharacters(app.name) > FIELD_CHARACTER_LIMIT;
  return (
    <View style={[styles.card, { width, height }]}>
      <Background variant={variant} width={width} height={height} />
      <View style={styles.app}>
        <ThemeContext value={THEMES[variant]}>
          <AppIcon app={app} size={60 * scale} pixelSize={ICON_PIXEL_SIZE} onSettled={onIconSettled} />
        </ThemeContext>
        <View style={styles.appText}>
          <CardText numberOfLines={isNameLong ? 4 : 3} style={isNameLong ? styles.longName : styles.name}>
            {app.name}
          </CardText>
          <CardText style={isNameLong ? styles.smallSeller : styles.seller}>{app.seller}</CardText>
        </View>
      </View>
      <View style={styles.standing}>
        <CardText style={[styles.rank, rank >= 100 && styles.longRank]}>#{rank}</CardText>
        <CardText style={styles.scope}>{formatRankScope(categoryId)}</CardText>
        <CardText numberOfLines={2} style={styles.chart}>
          {getCountryFlag(country)} {joinCaption(getCountryName(country), PLATFORM_NAMES[platform], LIST_NAMES[list])}
        </CardText>
      </View>
      <Sparkline
        snapshots={trend}
        color={palette.trend}
        width={(DESIGN_WIDTH - 2 * PADDING) * scale}
        height={60 * scale}
        strokeWidth={2.2 * scale}
      />
      <View style={styles.footer}>
        <CardText style={styles.date}>{format(rankedAt, "MMMM d, yyyy")}</CardText>
        <CardText style={styles.brand}>Chartcrest</CardText>
      </View>
    </View>
  );
};

const CardText = (props: TextProps) => <Text allowFontScaling={false} numberOfLines={1} {...props} />;

const Background = ({ variant, width, height }: { variant: ThemeVariant; width: number; height: number }) => {
  const [topColor, bottomColor] = CARD_PALETTES[variant].gradient;
  const gradientId = `card-gradient-${variant}`;
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width={width} height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1={0.3} y1={0} x2={0.7} y2={1}>
            <Stop offset={0} stopColor={topColor} />
            <Stop offset={1} stopColor={bottomColor} />
          </LinearGradient>
        </Defs>
        <Rect width={width} height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
};

const getStyles = (palette: CardPalette, scale: number) => {
  const getFont = (weight: FontWeight, fontSize: number, color: string) => ({
    fontFamily: FONT_FAMILIES[weight],
    fontSize: fontSize * scale,
    lineHeight: 1.25 * fontSize * scale,
    color,
  });
  return StyleSheet.create({
    card: { padding: PADDING * scale, backgroundColor: palette.gradient[1] },
    app: { flexDirection: "row", alignItems: "center", gap: 13 * scale },
    appText: { flex: 1, gap: 2 * scale },
    name: getFont("bold", 20, palette.text),
    longName: getFont("bold", 14.5, palette.text),
    seller: getFont("regular", 14, palette.secondaryText),
    smallSeller: getFont("regular", 12, palette.secondaryText),
    standing: { flex: 1, justifyContent: "center", gap: 5 * scale },
    rank: { ...getFont("bold", 124, palette.rank), letterSpacing: -4 * scale, marginVertical: -16 * scale },
    longRank: getFont("bold", 112, palette.rank),
    scope: getFont("semibold", 22, palette.text),
    chart: getFont("regular", 15.5, palette.secondaryText),
    footer: { flexDirection: "row", justifyContent: "space-between", marginTop: 20 * scale },
    date: getFont("regular", 13, palette.secondaryText),
    brand: getFont("semibold", 13, palette.secondaryText),
  });
};
