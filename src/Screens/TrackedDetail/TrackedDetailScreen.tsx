import { UntrackedScreen } from "../../Components/UntrackedScreen";
import { useTrackedApp, useUntrackApp } from "../../Hooks/useTrackedApps";
import type { ModalProps } from "../../Navigation/Routes";
import { AccentTheme } from "../../Theme/ThemeContext";
import { TrackedDetail } from "./TrackedDetail";

export const TrackedDetailScreen = ({ navigation, route }: ModalProps<"TrackedDetail">) => {
  const { appId, chartId } = route.params;
  const app = useTrackedApp(appId);
  // Called here because `TrackedDetail` unmounts with the deletion, which would drop the success callback.
  const untrackApp = useUntrackApp();

  if (!app) {
    return <UntrackedScreen onOpenApp={() => navigation.popTo("AppDetail", { appId })} onClose={navigation.goBack} />;
  }
  return (
    <AccentTheme colorIndex={app.colorIndex}>
      <TrackedDetail
        app={app}
        requestedChartId={chartId}
        navigation={navigation}
        onDelete={() => untrackApp(appId, { onSuccess: () => navigation.goBack() })}
      />
    </AccentTheme>
  );
};
