import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { formatCountryCount, type CountryCode } from "../../Model/Country";
import { useTheme } from "../../Theme/ThemeContext";
import { getRankTier, type RankTier } from "./RankTier";
import worldMap from "./worldMap.json";

const COUNTRY_POINTS: Partial<Record<CountryCode, number[]>> = worldMap.countryPoints;

const MARKER_STYLES: Record<RankTier, { r: number; fillOpacity: number }> = {
  top10: { r: 17, fillOpacity: 1 },
  top50: { r: 13, fillOpacity: 0.8 },
  ranked: { r: 10, fillOpacity: 0.6 },
};

type MarkerProps = { country: CountryCode; rank: number };

const Marker = ({ country, rank }: MarkerProps) => {
  const theme = useTheme();
  const [x, y] = COUNTRY_POINTS[country] ?? [];
  return (
    <Circle
      cx={x}
      cy={y}
      fill={theme.primary}
      stroke={theme.surface}
      strokeWidth={3}
      {...MARKER_STYLES[getRankTier(rank)]}
    />
  );
};

/** One marker per ranked country. `ranks` is ordered best first, and better ranks are drawn on top. */
export const WorldMap = ({ ranks }: { ranks: MarkerProps[] }) => (
  <View
    accessible
    role="img"
    aria-label={`World map: ranked in ${formatCountryCount(ranks.length)}`}
    style={styles.map}
  >
    <Svg width="100%" height="100%" viewBox={`0 0 ${worldMap.width} ${worldMap.height}`}>
      <Path d={worldMap.landPath} fill={useTheme().divider} />
      {[...ranks].reverse().map(({ country, rank }) => (
        <Marker key={country} country={country} rank={rank} />
      ))}
    </Svg>
  </View>
);

const styles = StyleSheet.create({
  map: { width: "100%", aspectRatio: worldMap.width / worldMap.height },
});
