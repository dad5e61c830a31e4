import { StyleSheet, View } from "react-native";
import { Button } from "../../Components/Button";
import { LegendRow } from "../../Components/Chart/LegendRow";
import { ListRow, ListSection } from "../../Components/List";
import type { RankLine } from "../../Model/History/RankLine";
import { MAX_COMPETITORS } from "../../Model/TrackedApp";
import { GAP } from "../../Theme/Layout";

type CompetitorSectionProps = {
  /** The tracked app's line, then those of its competitors. */
  lines: readonly RankLine[];
  onCompare(): void;
  onEdit(): void;
};

export const CompetitorSection = ({ lines, onCompare, onEdit }: CompetitorSectionProps) => {
  const competitorLines = lines.slice(1);
  if (competitorLines.length === 0) {
    return (
      <ListSection title="Competitors">
        <ListRow
          icon="plus-circle-outline"
          title="Add competitors"
          description={`Compare with up to ${MAX_COMPETITORS} apps.`}
          hasChevron
          onPress={onEdit}
        />
      </ListSection>
    );
  }
  return (
    <ListSection title="Competitors">
      {competitorLines.map((line) => (
        <LegendRow key={line.app.id} line={line} selectedAt={null} onPress={onCompare} />
      ))}
      <View style={styles.actions}>
        <Button label="Add or remove" variant="tonal" onPress={onEdit} style={styles.action} />
        <Button label="Compare" icon="chart-multiple" onPress={onCompare} style={styles.action} />
      </View>
    </ListSection>
  );
};

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: 8, paddingVertical: GAP },
  action: { flexGrow: 1 },
});
