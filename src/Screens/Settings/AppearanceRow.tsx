import type { Option } from "../../Components/Option";
import { useSettings, useUpdateSettings } from "../../Hooks/useSettings";
import type { Appearance } from "../../Model/Settings";
import { SegmentedRow } from "./SegmentedRow";

const APPEARANCE_OPTIONS: Option<Appearance>[] = [
  { value: "system", label: "System" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
];

export const AppearanceRow = () => {
  const updateSettings = useUpdateSettings();
  return (
    <SegmentedRow
      icon="theme-light-dark"
      title="Appearance"
      options={APPEARANCE_OPTIONS}
      value={useSettings().appearance}
      onChange={(appearance) => updateSettings({ appearance })}
    />
  );
};
