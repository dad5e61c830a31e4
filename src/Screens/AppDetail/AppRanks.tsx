import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppHeader } from "../../Components/AppHeader";
import { Button } from "../../Components/Button";
import { IconButton } from "../../Components/IconButton";
import { ModalScreen } from "../../Components/ModalScreen";
import { useAppContext } from "../../Hooks/useAppContext";
import { useIsOnline } from "../../Hooks/useIsOnline";
import { useInitialScan, useIsScanning, useScanActions, useScanResults } from "../../Hooks/useScan";
import { useTrackApp, useTrackedApp } from "../../Hooks/useTrackedApps";
import { getCategoryName } from "../../Model/Category";
import { TOP_COUNTRIES } from "../../Model/Country";
import { joinCaption } from "../../Model/Format";
import type { StorePlatform } from "../../Model/Platform";
import { getScanLists, summarizeScans, type CountryRank, type ScanMetric } from "../../Model/Scan";
import { getAppStoreUrl, type StoreApp } from "../../Model/StoreApp";
import type { ModalProps } from "../../Navigation/Routes";
import { GAP } from "../../Theme/Layout";
import { RankTable } from "./RankTable";
import { ScanOverview } from "./ScanOverview";
import { TargetSelector } from "./TargetSelector";

type AppRanksProps = Pick<ModalProps<"AppDetail">, "navigation"> & {
  app: StoreApp;
  initialPlatform: StorePlatform;
  initialMetric: ScanMetric;
  startsScan: boolean;
};

/** App Detail once the app is known. */
export const AppRanks = ({ app, initialPlatform, initialMetric, startsScan, navigation }: AppRanksProps) => {
  const { links } = useAppContext();
  const [platform, setPlatform] = useState(initialPlatform);
  const [metric, setMetric] = useState(initialMetric);
  const target = { app, platform, metric };
  useInitialScan(target, startsScan);

  const { scansByCountry, categoryIds } = useScanResults(target);
  const { startScan, stopScan } = useScanActions(target);
  const isScanning = useIsScanning(target);
  const isOnline = useIsOnline();
  const isTracked = useTrackedApp(app.id)?.trackedPlatforms.includes(platform) ?? false;
  const trackApp = useTrackApp();

  const scans = Object.values(scansByCountry);
  const summary = summarizeScans(scans);
  const [bestRank] = summary.bestRanks;
  const listCount = getScanLists(target).length;

  const shareRank = ({ country, categoryId, list, rank, scannedAt }: CountryRank) =>
    navigation.navigate("ShareCard", {
      app,
      chartId: { platform, country, categoryId, list },
      rank,
      rankedAt: scannedAt,
    });

  const actions = (
    <>
      <IconButton
        icon="open-in-new"
        label="Open in the App Store"
        color="onHeader"
        onPress={() => void links.openUrl(getAppStoreUrl(app))}
      />
      <IconButton
        icon="text-search"
        label="Keywords"
        color="onHeader"
        onPress={() => navigation.navigate("Keywords", { appId: app.id, country: app.country })}
      />
      <IconButton
        icon="export-variant"
        label="Share best rank"
        color="onHeader"
        isDisabled={!bestRank}
        onPress={() => bestRank && shareRank(bestRank)}
      />
    </>
  );

  const hero = (
    <>
      <AppHeader app={app} caption={joinCaption(app.seller, getCategoryName(app.categoryId), app.formattedPrice)} />
      <View style={styles.buttons}>
        {isTracked ? (
          <Button
            label="History"
            icon="check"
            variant="headerPrimary"
            onPress={() => navigation.navigate("TrackedDetail", { appId: app.id }, { pop: true })}
            style={styles.button}
          />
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
            isDisabled={!isOnline || listCount === 0}
            onPress={() => startScan({ countries: TOP_COUNTRIES })}
            style={styles.button}
          />
        )}
      </View>
    </>
  );

  return (
    <ModalScreen onClose={navigation.goBack} actions={actions} hero={hero}>
      <RankTable
        scans={scans}
        categoryIds={categoryIds}
        listCount={listCount}
        unrankedCountries={summary.unrankedCountries}
        onShare={shareRank}
        header={
          <>
            <TargetSelector target={target} onChangePlatform={setPlatform} onChangeMetric={setMetric} />
            <ScanOverview target={target} scans={scans} summary={summary} />
          </>
        }
      />
    </ModalScreen>
  );
};

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", gap: GAP },
  button: { flex: 1 },
});
