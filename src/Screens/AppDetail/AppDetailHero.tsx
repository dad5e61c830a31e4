import { StyleSheet, View } from "react-native";
import { AppHeader } from "../../Components/AppHeader";
import { Button } from "../../Components/Button";
import { useIsOnline } from "../../Hooks/useIsOnline";
import { useIsScanning, useScanActions } from "../../Hooks/useScan";
import { useTrackApp, useTrackedApp } from "../../Hooks/useTrackedApps";
import { getCategoryName } from "../../Model/Category";
import { TOP_COUNTRIES } from "../../Model/Country";
import { joinCaption } from "../../Model/Format";
import { getScanLists, type ScanTarget } from "../../Model/Scan";
import { resolveTrackedPlatform } from "../../Model/StoreApp";
import { GAP } from "../../Theme/Layout";

/** The app's identity, and the Track and Scan buttons. */
export const AppDetailHero = ({ target, onOpenHistory }: { target: ScanTarget; onOpenHistory(): void }) => {
  const { app, platform } = target;
  const { startScan, stopScan } = useScanActions(target);
  const isScanning = useIsScanning(target);
  const isOnline = useIsOnline();
  const isTracked = useTrackedApp(app.id)?.trackedPlatforms.includes(resolveTrackedPlatform(app, platform)) ?? false;
  const trackApp = useTrackApp();
  return (
    <>
      <AppHeader app={app} caption={joinCaption(app.seller, getCategoryName(app.categoryId), app.formattedPrice)} />
      <View style={styles.buttons}>
        {isTracked ? (
          <Button label="History" icon="check" variant="headerPrimary" onPress={onOpenHistory} style={styles.button} />
        ) : (
          <Button
            label="Track"
            icon="plus"
            variant="headerPrimary"
            onPress={() => trackApp({ app, platform })}
            style={styles.button}
          />
        )}
        {isScanning ? (
          <Button label="Stop scan" icon="stop" variant="headerTonal" onPress={stopScan} style={styles.button} />
        ) : (
          <Button
            label="Scan"
            icon="radar"
            variant="headerTonal"
            isDisabled={!isOnline || getScanLists(target).length === 0}
            onPress={() => startScan({ countries: TOP_COUNTRIES })}
            style={styles.button}
          />
        )}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", gap: GAP },
  button: { flex: 1 },
});
