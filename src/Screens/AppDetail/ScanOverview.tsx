import { StyleSheet } from "react-native";
import { AppText } from "../../Components/AppText";
import { Banner, OfflineBanner } from "../../Components/Banner";
import { Card } from "../../Components/Card";
import { EmptyState } from "../../Components/EmptyState";
import { StatRow } from "../../Components/StatRow";
import { useIsOnline } from "../../Hooks/useIsOnline";
import { useNow } from "../../Hooks/useNow";
import { useScanActions, useScanRun } from "../../Hooks/useScan";
import { MAC_FEED_NOTICE } from "../../Model/Chart";
import { formatCountryCount, getCountryFlag, TOP_COUNTRIES } from "../../Model/Country";
import { describeError } from "../../Model/Errors";
import { joinCaption } from "../../Model/Format";
import { getScanLists, type CountryScan, type ScanSummary, type ScanTarget } from "../../Model/Scan";
import { formatAge } from "../../Model/Time";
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
    return `Checked 1 country. Scan checks the ${TOP_COUNTRIES.length} biggest markets.`;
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
  const { retrySkipped } = useScanActions(target);
  const isOnline = useIsOnline();
  const now = useNow();

  if (getScanLists(target).length === 0) return <EmptyState icon="laptop-off" title={MAC_FEED_NOTICE} />;

  const isIdle = !run?.isRunning;
  const skippedCount = summary.skippedCountries.length;
  const problems = [
    run?.error ? `The scan stopped. ${describeError(run.error)}` : null,
    skippedCount > 0 ? `${formatCountryCount(skippedCount)} skipped.` : null,
  ].filter((problem) => problem !== null);

  return (
    <>
      {!isOnline && <OfflineBanner lastUpdatedAt={summary.scannedAt} now={now} />}
      <Card>
        <StatRow stats={getStats(summary)} />
        <WorldMap ranks={summary.bestRanks} />
        {run?.isRunning ? (
          <ScanProgress
            completedCount={run.completedCount}
            totalCount={run.totalCount}
            requestsPerCountry={run.requestsPerCountry}
          />
        ) : (
          <AppText variant="caption" color="secondaryText" style={styles.coverage}>
            {isOnline ? describeCoverage(scans, summary, now) : "Scanning needs a connection."}
          </AppText>
        )}
        {isIdle && isOnline && <ScanOptions target={target} scans={scans} />}
      </Card>
      {problems.length > 0 && (
        <Banner
          message={problems.join(" ")}
          action={
            isIdle && isOnline && skippedCount > 0
              ? { label: "Retry skipped", onPress: () => retrySkipped() }
              : undefined
          }
        />
      )}
      {isIdle && <TrackOffer target={target} bestRanks={summary.bestRanks} />}
    </>
  );
};

const styles = StyleSheet.create({
  coverage: { textAlign: "center" },
});
