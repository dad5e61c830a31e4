import difference from "lodash/difference";
import { useState } from "react";
import { Banner } from "../../Components/Banner";
import { Dialog } from "../../Components/Dialog";
import { useShowToast } from "../../Hooks/useShowToast";
import { useTrackApp, useTrackedApp } from "../../Hooks/useTrackedApps";
import { formatCountryCount, joinCountryNames, MAX_TRACKED_COUNTRIES } from "../../Model/Country";
import type { CountryRank, ScanTarget } from "../../Model/Scan";

/** Offers to track the countries in which the scan found the best download ranks. */
export const TrackOffer = ({ target, bestRanks }: { target: ScanTarget; bestRanks: CountryRank[] }) => {
  const { app, platform, metric } = target;
  const trackedCountries = useTrackedApp(app.id)?.countries ?? [];
  const trackApp = useTrackApp();
  const showToast = useShowToast();
  const [isConfirming, setIsConfirming] = useState(false);

  const countries = bestRanks.slice(0, MAX_TRACKED_COUNTRIES).map((rank) => rank.country);
  if (metric !== "downloads" || countries.length < 2 || difference(countries, trackedCountries).length === 0)
    return null;
  const droppedCountries = difference(trackedCountries, countries);

  const trackCountries = () => {
    setIsConfirming(false);
    trackApp({ app, platform, countries });
    showToast(`Tracking its best ${formatCountryCount(countries.length)}`);
  };

  return (
    <>
      <Banner
        tone="info"
        icon="chart-timeline-variant"
        message="Follow it where it ranks highest."
        action={{
          label: `Track best ${countries.length}`,
          onPress: droppedCountries.length > 0 ? () => setIsConfirming(true) : trackCountries,
        }}
      />
      <Dialog
        title="Replace the tracked countries?"
        message={`Chartcrest will stop following ${joinCountryNames(droppedCountries)}. The history so far is kept.`}
        confirmLabel="Replace"
        isVisible={isConfirming}
        onConfirm={trackCountries}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
};
