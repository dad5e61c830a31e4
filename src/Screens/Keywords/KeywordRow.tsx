import range from "lodash/range";
import { StyleSheet, View } from "react-native";
import { AppIcon } from "../../Components/AppIcon";
import { AppText } from "../../Components/AppText";
import { ListSection } from "../../Components/List";
import { MeterBar } from "../../Components/ProgressBar";
import { Skeleton } from "../../Components/Skeleton";
import { formatCount } from "../../Model/Format";
import { SOURCE_NAMES, type KeywordMatch } from "../../Model/Keywords/Keyword";
import type { KeywordGap } from "../../Model/Keywords/KeywordGap";
import { GAP } from "../../Theme/Layout";

type KeywordRowProps = { keyword: KeywordMatch | KeywordGap; maxCount: number };

const describeKeyword = (keyword: KeywordMatch | KeywordGap): string => {
  const sourceNames = keyword.sources.map((source) => SOURCE_NAMES[source]).join(", ");
  const description = `${keyword.text}, ${formatCount(keyword.count, "time")}, in ${sourceNames}`;
  if (!("competitors" in keyword)) return description;
  return `${description}, used by ${keyword.competitors.map(({ name }) => name).join(", ")}`;
};

/** A keyword of the app has a bar; a gap has the icons of the competitors that use it. */
export const KeywordRow = ({ keyword, maxCount }: KeywordRowProps) => (
  <View accessible aria-label={describeKeyword(keyword)} style={styles.row}>
    <View style={styles.text}>
      <AppText variant="title" numberOfLines={2}>
        {keyword.text}
      </AppText>
      <AppText variant="caption" color="secondaryText">
        {keyword.sources.map((source, index) => (
          <AppText key={source} variant="caption" color="secondaryText">
            {index > 0 && " · "}
            {source === "description" ? (
              SOURCE_NAMES[source]
            ) : (
              <AppText variant="caption" weight="semibold" color="primary">
                {SOURCE_NAMES[source]}
              </AppText>
            )}
          </AppText>
        ))}
      </AppText>
    </View>
    {"competitors" in keyword ? (
      <View style={styles.icons}>
        {keyword.competitors.map((app) => (
          <AppIcon key={app.id} app={app} size={22} />
        ))}
      </View>
    ) : (
      <View style={styles.bar}>
        <MeterBar fraction={keyword.count / maxCount} />
      </View>
    )}
    <AppText variant="title" weight="bold" isTabular style={styles.count}>
      {keyword.count}
    </AppText>
  </View>
);

export const KeywordSkeleton = () => (
  <View accessible role="progressbar" aria-label="Loading">
    <ListSection>
      {range(8).map((index) => (
        <View key={index} style={styles.row}>
          <View style={[styles.text, styles.skeletonLines]}>
            <Skeleton width={`${60 - (index % 3) * 12}%`} height={14} />
            <Skeleton width="35%" height={10} />
          </View>
          <Skeleton width="35%" height={6} />
        </View>
      ))}
    </ListSection>
  </View>
);

const styles = StyleSheet.create({
  row: { minHeight: 58, flexDirection: "row", alignItems: "center", gap: GAP, paddingVertical: 8 },
  text: { flex: 1 },
  bar: { width: "26%" },
  icons: { flexDirection: "row", gap: 3 },
  count: { minWidth: 22, textAlign: "right" },
  skeletonLines: { gap: 8 },
});
