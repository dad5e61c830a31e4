import { useState } from "react";
import { AppIcon } from "../../Components/AppIcon";
import { Card } from "../../Components/Card";
import { ListSection } from "../../Components/List";
import { StatRow } from "../../Components/StatRow";
import { useListing } from "../../Hooks/useListing";
import { useSettings } from "../../Hooks/useSettings";
import { formatNumber } from "../../Model/Format";
import type { TopApp } from "../../Model/Sales/Dashboard";
import { getHomeCountry } from "../../Model/Settings";
import { DownloadsHeading, DownloadsRow } from "./DownloadsRow";
import { ProceedsSheet } from "./ProceedsSheet";

const ICON_SIZE = 36;

const LookedUpIcon = ({ appleId, name }: { appleId: string; name: string }) => {
  const { data: listing } = useListing(appleId, getHomeCountry(useSettings()));
  return <AppIcon app={{ name, iconUrl: listing?.iconUrl ?? null }} size={ICON_SIZE} />;
};

const TopAppRow = ({ app, maxDownloads }: { app: TopApp; maxDownloads: number }) => {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { appleId, title, downloads, updates, proceeds } = app;
  const stats = [
    { label: "Downloads", value: formatNumber(downloads) },
    { label: "Updates", value: formatNumber(updates) },
  ];
  return (
    <>
      <DownloadsRow
        leading={
          appleId ? (
            <LookedUpIcon appleId={appleId} name={title} />
          ) : (
            <AppIcon app={{ name: title, iconUrl: null }} size={ICON_SIZE} />
          )
        }
        name={title}
        downloads={downloads}
        maxDownloads={maxDownloads}
        onPress={() => setIsSheetVisible(true)}
      />
      <ProceedsSheet
        title={title}
        listTitle="Estimated proceeds, with in-app purchases"
        proceeds={proceeds}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        <Card>
          <StatRow stats={stats} />
        </Card>
      </ProceedsSheet>
    </>
  );
};

export const TopApps = ({ apps }: { apps: TopApp[] }) => (
  <ListSection>
    <DownloadsHeading title="Top apps" />
    {apps.map((app) => (
      <TopAppRow key={app.sku} app={app} maxDownloads={apps[0]?.downloads ?? 0} />
    ))}
  </ListSection>
);
