import pick from "lodash/pick";
import { useState } from "react";
import { Banner } from "../../Components/Banner";
import { useAppContext } from "../../Hooks/useAppContext";
import { useSettings, useUpdateSettings } from "../../Hooks/useSettings";
import type { Settings } from "../../Model/Settings";

const SETTING_NAMES: Record<keyof Settings, string> = {
  defaultCountries: "Default countries",
  defaultPlatform: "Default platform",
  refreshHours: "Refresh interval",
  appearance: "Appearance",
  widgetSlots: "Widgets",
};

/** Names the settings whose stored value was corrupt at launch. */
export const ResetSettingsBanner = () => {
  const { resetFields } = useAppContext().settings;
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const [isDismissed, setIsDismissed] = useState(false);
  if (isDismissed || resetFields.length === 0) return null;

  // Overwrites the corrupt values, so that the next launch does not report them again.
  const dismissBanner = () => updateSettings(pick(settings, resetFields), { onSuccess: () => setIsDismissed(true) });
  const names = resetFields.map((field) => SETTING_NAMES[field]).join(", ");
  return (
    <Banner
      message={`${names} couldn't be read and went back to the default. Your apps and history are safe.`}
      action={{ label: "Dismiss", onPress: dismissBanner }}
    />
  );
};
