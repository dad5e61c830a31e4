import { StyleSheet, View } from "react-native";
import { AppText } from "../../Components/AppText";
import { GAP } from "../../Theme/Layout";

type DailyListHeaderProps = { status: string; baseline?: string };

export const DailyListHeader = ({ status, baseline }: DailyListHeaderProps) => (
  <View style={styles.header}>
    <AppText variant="caption" color="secondaryText">
      {status}
    </AppText>
    <AppText variant="caption" color="secondaryText">
      {baseline}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: GAP,
    paddingHorizontal: 4,
    paddingBottom: 8,
  },
});
