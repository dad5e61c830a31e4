import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../Components/AppText";
import { MeterBar } from "../../Components/ProgressBar";
import { Touchable } from "../../Components/Touchable";
import { formatCount, formatNumber } from "../../Model/Format";
import { GAP } from "../../Theme/Layout";

type DownloadsRowProps = {
  leading: ReactNode;
  name: string;
  downloads: number;
  /** The downloads that fill the bar. */
  maxDownloads: number;
  onPress?(): void;
};

export const DownloadsRow = ({ leading, name, downloads, maxDownloads, onPress }: DownloadsRowProps) => {
  const Row = onPress ? Touchable : View;
  return (
    <Row accessible aria-label={`${name}, ${formatCount(downloads, "download")}`} onPress={onPress} style={styles.row}>
      {leading}
      <View style={styles.content}>
        <View style={styles.captions}>
          <AppText numberOfLines={1} style={styles.name}>
            {name}
          </AppText>
          <AppText weight="bold" isTabular>
            {formatNumber(downloads)}
          </AppText>
        </View>
        <MeterBar fraction={maxDownloads > 0 ? downloads / maxDownloads : 0} />
      </View>
    </Row>
  );
};

/** The first cell of a card of `DownloadsRow`s. */
export const DownloadsHeading = ({ title }: { title: string }) => (
  <View style={styles.heading}>
    <AppText variant="title" role="heading" style={styles.name}>
      {title}
    </AppText>
    <AppText variant="caption" color="secondaryText">
      Downloads
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: GAP, paddingVertical: 9 },
  content: { flex: 1, gap: 5 },
  captions: { flexDirection: "row", gap: GAP },
  name: { flex: 1 },
  heading: { flexDirection: "row", alignItems: "center", paddingTop: 12, paddingBottom: 10 },
});
