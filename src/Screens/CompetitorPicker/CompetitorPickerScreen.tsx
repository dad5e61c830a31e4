import { EmptyState } from "../../Components/EmptyState";
import { ModalScreen } from "../../Components/ModalScreen";
import { UntrackedScreen } from "../../Components/UntrackedScreen";
import { useSeriesStates } from "../../Hooks/useHistory";
import { useTrackedApp } from "../../Hooks/useTrackedApps";
import { MAC_FEED_NOTICE } from "../../Model/Chart";
import { resolveChartId } from "../../Model/History/ChartChoice";
import type { ModalProps } from "../../Navigation/Routes";
import { AccentTheme } from "../../Theme/ThemeContext";
import { CompetitorPicker } from "./CompetitorPicker";

export const CompetitorPickerScreen = ({ navigation, route }: ModalProps<"CompetitorPicker">) => {
  const owner = useTrackedApp(route.params.appId);
  const states = useSeriesStates(route.params.appId);
  if (!owner) return <UntrackedScreen onClose={navigation.goBack} />;

  const chartId = route.params.chartId ?? resolveChartId(owner, states);
  if (!chartId) {
    return (
      <ModalScreen title="Competitors" onClose={navigation.goBack}>
        <EmptyState icon="laptop-off" title="No chart to compare in" message={MAC_FEED_NOTICE} />
      </ModalScreen>
    );
  }
  return (
    <AccentTheme colorIndex={owner.colorIndex}>
      <CompetitorPicker owner={owner} chartId={chartId} onClose={navigation.goBack} />
    </AccentTheme>
  );
};
