import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Chip } from "../../Components/Chip";
import { Dialog } from "../../Components/Dialog";
import { useRequestSpacingMs } from "../../Hooks/useRequestQueueStatus";
import { useScanActions } from "../../Hooks/useScan";
import { listCategoryIds } from "../../Model/Category";
import { ALL_COUNTRIES, formatCountryCount, TOP_COUNTRIES } from "../../Model/Country";
import { formatByteCount, formatCount } from "../../Model/Format";
import { sortByMarketSize, type CountryScan, type ScanTarget } from "../../Model/Scan";
import { estimateExhaustiveScan } from "../../Model/ScanCost";
import { formatDuration } from "../../Model/Time";

/** The two wider scans: every country, and every category. */
export const ScanOptions = ({ target, scans }: { target: ScanTarget; scans: CountryScan[] }) => {
  const { startScan } = useScanActions(target);
  const [isConfirming, setIsConfirming] = useState(false);
  const countries = scans.length === 0 ? TOP_COUNTRIES : sortByMarketSize(scans).map((scan) => scan.country);
  const { requestCount, durationMs, byteCount } = estimateExhaustiveScan(
    target,
    countries.length,
    useRequestSpacingMs(),
  );
  const exhaustiveLabel = `Check all ${listCategoryIds(target.platform).length} categories`;

  const startExhaustiveScan = () => {
    setIsConfirming(false);
    startScan({ countries, isExhaustive: true });
  };

  return (
    <View style={styles.row}>
      <Chip label="Extended scan" fill="surfaceVariant" onPress={() => startScan({ countries: ALL_COUNTRIES })} />
      <Chip label={exhaustiveLabel} fill="surfaceVariant" onPress={() => setIsConfirming(true)} />
      <Dialog
        title={`${exhaustiveLabel}?`}
        message={
          `This loads ${formatCount(requestCount, "chart")} for ${formatCountryCount(countries.length)}: about ` +
          `${formatDuration(durationMs)} and up to ${formatByteCount(byteCount)}.\n\n` +
          "Apps chart only in their own category, so a normal scan usually finds the same ranks."
        }
        confirmLabel="Check all"
        isVisible={isConfirming}
        onConfirm={startExhaustiveScan}
        onClose={() => setIsConfirming(false)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: 8 },
});
