import { Banner } from "../../Components/Banner";
import { useNow } from "../../Hooks/useNow";
import { usePausedUntil } from "../../Hooks/useRequestQueueStatus";
import { formatDuration, SECOND_MS } from "../../Model/Time";

/** Explains a load that waits for the request queue's back-off. */
export const PauseBanner = () => {
  const pausedUntil = usePausedUntil();
  const now = useNow(SECOND_MS);
  if (pausedUntil === null) return null;
  return (
    <Banner
      icon="timer-sand"
      message={`The App Store is limiting requests. Continuing in ${formatDuration(pausedUntil - now)}.`}
    />
  );
};
