import { UntrackedScreen } from "../../Components/UntrackedScreen";
import { useTrackedApp } from "../../Hooks/useTrackedApps";
import type { ModalProps } from "../../Navigation/Routes";
import { AccentTheme } from "../../Theme/ThemeContext";
import { Comparison } from "./Comparison";

export const CompareScreen = ({ navigation, route }: ModalProps<"Compare">) => {
  const { appId, chartId, dayCount } = route.params;
  const app = useTrackedApp(appId);
  if (!app) return <UntrackedScreen onClose={navigation.goBack} />;
  return (
    <AccentTheme colorIndex={app.colorIndex}>
      <Comparison app={app} chartId={chartId} dayCount={dayCount} navigation={navigation} />
    </AccentTheme>
  );
};
