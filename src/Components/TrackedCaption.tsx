import { AppText } from "./AppText";

type TrackedCaptionProps = { text: string; isTracked: boolean };

/** Caption text that starts with "Tracking" for a tracked app. Nest it in a caption `AppText`. */
export const TrackedCaption = ({ text, isTracked }: TrackedCaptionProps) => (
  <>
    {isTracked && (
      <AppText variant="caption" weight="semibold" color="primary">
        Tracking
      </AppText>
    )}
    {isTracked && text !== "" && " · "}
    {text}
  </>
);
