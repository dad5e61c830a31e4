import { StyleSheet } from "react-native";
import { AppText } from "../../Components/AppText";
import { OfflineBanner } from "../../Components/Banner";
import { Card } from "../../Components/Card";
import { StatRow } from "../../Components/StatRow";
import { useIsOnline } from "../../Hooks/useIsOnline";
import { useNow } from "../../Hooks/useNow";
import { useScanRun } from "../../Hooks/useScan";
import { formatCountryCount, getCountryFlag, TOP_COUNTRIES } from "../../Model/Country";
import { joinCaption } from "../../Model/Format";
import type { CountryScan, ScanSummary, ScanTarget } from "../../Model/Scan";
import { formatAge } from "../../Model/Time";
import { ScanNotice } from "./ScanNotice";
import { ScanOptions } from "./ScanOptions";
import { ScanProgress } from "./ScanProgress";
import { TrackOffer } from "./TrackOffer";
import { WorldMap } from "./WorldMap";

type ScanOverviewProps = { target: ScanTarget; scans: CountryScan[]; summary: ScanSummary };

const getStats = ({ bestRanks, top10Count, scannedAt }: ScanSummary) => {
  const [bestRank] = bestRanks;
  const hasResults = scannedAt !== null;
  return [
    {
      label: joinCaption("Best", bestRank && getCountryFlag(bestRank.country)),
      value: bestRank ? `#${bestRank.rank}` : "—",
    },
    { label: bestRanks.length === 1 ? "Country" : "Countries", value: hasResults ? bestRanks.length : "—" },
    { label: "In Top 10", value: hasResults ? top10Count : "—" },
  ];
};

const describeCoverage = (scans: CountryScan[], { scannedAt }: ScanSummary, now: number): string => {
  const checkedScans = scans.filter((scan) => !scan.isSkipped);
  if (scannedAt === null) return `Scan to see its ranks in the ${TOP_COUNTRIES.length} biggest markets.`;
  if (scans.length === 1 && checkedScans.length === 1 && !checkedScans[0]?.isExhaustive) {
    return `Checked 1 country. Tap Scan for the top ${TOP_COUNTRIES.length}.`;
  }
  const isExhaustive = checkedScans.length > 0 && checkedScans.every((scan) => scan.isExhaustive);
  return joinCaption(
    `Checked ${formatCountryCount(checkedScans.length)}`,
    isExhaustive && "every category",
    formatAge(scannedAt, now),
  );
};

/** Everything above the rank table: the summary, the map, and the state of the scan. */
export const ScanOverview = ({ target, scans, summary }: ScanOverviewProps) => {
  const run = useScanRun(target);
  const isOnline = useIsOnline();
  const now = useNow();
  const isIdle = run?.status !== "running";

  return (
    <>
      {!isOnline && <OfflineBanner lastUpdatedAt={summary.scannedAt} now={now} />}
      <Card>
        <StatRow stats={getStats(summary)} />
        <WorldMap ranks={summary.bestRanks} />
        {run?.status === "running" ? (
          <ScanProgress target={target} run={run} />
        ) : (
          <AppText variant="caption" color="secondaryText" style={styles.coverage}>
            {isOnline ? describeCoverage(scans, summary, now) : "Scanning needs a connection."}
          </AppText>
        )}
        {isIdle && isOnline && <ScanOptions target={target} scans={scans} />}
      </Card>
      <ScanNotice target={target} skippedCount={summary.skippedCountries.length} />
      {isIdle && <TrackOffer target={target} bestRanks={summary.bestRanks} />}
    </>
  );
};

const styles = StyleSheet.create({
  coverage: { textAlign: "center" },
});
