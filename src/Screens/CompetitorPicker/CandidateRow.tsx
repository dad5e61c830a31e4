import { ActivityIndicator, StyleSheet, View } from "react-native";
import { AppRow } from "../../Components/AppRow";
import { Icon } from "../../Components/Icon";
import type { ChartId } from "../../Model/Chart";
import type { StoreApp } from "../../Model/StoreApp";
import type { Competitor } from "../../Model/TrackedApp";
import { PILL_RADIUS } from "../../Theme/Layout";
import { useTheme } from "../../Theme/ThemeContext";

/** What the suggestions and the search results both need. */
export type CandidateListProps = {
  ownerAppId: string;
  chartId: ChartId;
  competitors: readonly Competitor[];
  onRemove(competitor: Competitor): void;
};

type CandidateRowProps = Pick<CandidateListProps, "competitors" | "onRemove"> & {
  app: Pick<StoreApp, "id" | "name" | "iconUrl">;
  caption: string;
  isAdding?: boolean;
  onAdd(): void;
};

/** A press adds the app, or asks to remove it when it is a competitor already. */
export const CandidateRow = ({ app, caption, competitors, isAdding, onAdd, onRemove }: CandidateRowProps) => {
  const theme = useTheme();
  const competitor = competitors.find(({ id }) => id === app.id);
  return (
    <AppRow
      app={app}
      caption={caption}
      accessibilityLabel={competitor ? `${app.name}, added` : `Add ${app.name}, ${caption}`}
      onPress={competitor ? () => onRemove(competitor) : onAdd}
      trailing={
        <View style={[styles.indicator, { backgroundColor: competitor ? theme.primary : theme.surfaceVariant }]}>
          {isAdding && !competitor ? (
            <ActivityIndicator size="small" color={theme.primary} />
          ) : (
            <Icon name={competitor ? "check" : "plus"} size={20} color={competitor ? "onPrimary" : "primary"} />
          )}
        </View>
      }
    />
  );
};

const styles = StyleSheet.create({
  indicator: { width: 36, height: 36, alignItems: "center", justifyContent: "center", borderRadius: PILL_RADIUS },
});
