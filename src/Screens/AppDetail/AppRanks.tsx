import { useState } from "react";
import { IconButton } from "../../Components/IconButton";
import { ModalScreen } from "../../Components/ModalScreen";
import { useInitialScan, useScanResults } from "../../Hooks/useScan";
import { useServiceMutation } from "../../Hooks/useServiceMutation";
import type { StorePlatform } from "../../Model/Platform";
import {
  getScanLists,
  summarizeScans,
  type CountryRank,
  type InitialScanScope,
  type ScanMetric,
} from "../../Model/Scan";
import { getAppStoreUrl, type StoreApp } from "../../Model/StoreApp";
import type { ModalProps } from "../../Navigation/Routes";
import { AppDetailHero } from "./AppDetailHero";
import { RankTable } from "./RankTable";
import { ScanOverview } from "./ScanOverview";
import { TargetSelector } from "./TargetSelector";
import { UnpublishedListNotice } from "./UnpublishedListNotice";

type AppRanksProps = Pick<ModalProps<"AppDetail">, "navigation"> & {
  app: StoreApp;
  initialPlatform: StorePlatform;
  initialMetric: ScanMetric;
  initialScanScope: InitialScanScope;
};

/** App Detail once the app is known. */
export const AppRanks = ({ app, initialPlatform, initialMetric, initialScanScope, navigation }: AppRanksProps) => {
  const { mutate: openInAppStore } = useServiceMutation(({ links }) => links.openUrl(getAppStoreUrl(app)));
  const [platform, setPlatform] = useState(initialPlatform);
  const [metric, setMetric] = useState(initialMetric);
  const target = { app, platform, metric };
  useInitialScan(target, initialScanScope);

  const { scansByCountry, categoryIds } = useScanResults(target);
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
      <IconButton icon="open-in-new" label="Open in the App Store" color="onHeader" onPress={() => openInAppStore()} />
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

  const openHistory = () => navigation.navigate("TrackedDetail", { appId: app.id }, { pop: true });

  return (
    <ModalScreen
      onClose={navigation.goBack}
      actions={actions}
      hero={<AppDetailHero target={target} onOpenHistory={openHistory} />}
    >
      <RankTable
        scans={scans}
        categoryIds={categoryIds}
        listCount={listCount}
        unrankedCountries={summary.unrankedCountries}
        onShare={shareRank}
        header={
          <>
            <TargetSelector target={target} onChangePlatform={setPlatform} onChangeMetric={setMetric} />
            {listCount === 0 ? (
              <UnpublishedListNotice app={app} onChangePlatform={setPlatform} />
            ) : (
              <ScanOverview target={target} scans={scans} summary={summary} />
            )}
          </>
        }
      />
    </ModalScreen>
  );
};
