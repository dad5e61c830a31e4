import { ActivityIndicator } from "react-native";
import { AppRow } from "../../Components/AppRow";
import { Icon } from "../../Components/Icon";
import { ListSection } from "../../Components/List";
import { useHistoryCsvExport } from "../../Hooks/useHistoryCsvExport";
import type { TrackedApp } from "../../Model/TrackedApp";
import { useTheme } from "../../Theme/ThemeContext";

export const CsvExportSection = ({ trackedApps }: { trackedApps: TrackedApp[] }) => {
  const theme = useTheme();
  const { mutate: exportCsv, isPending, variables: exportedAppId } = useHistoryCsvExport();
  return (
    <ListSection title="Export history as CSV" footer="For Numbers, Excel or Google Sheets. A CSV can't be restored.">
      {trackedApps.map((app) => (
        <AppRow
          key={app.id}
          app={app}
          iconSize={32}
          accessibilityLabel={`Export ${app.name} as CSV`}
          trailing={
            isPending && exportedAppId === app.id ? (
              <ActivityIndicator color={theme.primary} />
            ) : (
              <Icon name="export-variant" color="primary" />
            )
          }
          onPress={() => !isPending && exportCsv(app.id)}
        />
      ))}
    </ListSection>
  );
};
