import { formatDuration } from "date-fns/formatDuration";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { Chip } from "../../src/Components/Chip";
import { ListRow, ListSection, SwitchRow } from "../../src/Components/List";
import type { Option } from "../../src/Components/Option";
import { PickerChip } from "../../src/Components/PickerChip";
import { DAY_MS, HOUR_MS } from "../../src/Model/Time";
import type { StoreFault } from "../../test/fakes/FakeAppStore";
import type { PreviewControls } from "./PreviewControls";

const FAULT_OPTIONS: Option<StoreFault | "none">[] = [
  { value: "none", label: "Answers" },
  { value: "forbidden", label: "Refuses (403)" },
  { value: "rateLimited", label: "Rate limits (429)" },
  { value: "serverError", label: "Fails (503)" },
  { value: "timeout", label: "Times out" },
];

const CLOCK_STEPS = [
  { label: "+3 h", durationMs: 3 * HOUR_MS },
  { label: "+1 d", durationMs: DAY_MS },
  { label: "+7 d", durationMs: 7 * DAY_MS },
];

const formatClockOffset = (offsetMs: number): string => {
  const duration = formatDuration({ days: Math.floor(offsetMs / DAY_MS), hours: (offsetMs % DAY_MS) / HOUR_MS });
  return offsetMs === 0 ? "Real time" : `+${duration}`;
};

export const ConditionsSection = ({ controls }: { controls: PreviewControls }) => {
  const state = useStore(controls.store);
  return (
    <ListSection title="Conditions">
      <ListRow
        icon="clock-fast"
        title="Clock"
        description={formatClockOffset(state.clockOffsetMs)}
        trailing={
          <View style={styles.steps}>
            {CLOCK_STEPS.map(({ label, durationMs }) => (
              <Chip key={label} label={label} fill="surfaceVariant" onPress={() => controls.advanceClock(durationMs)} />
            ))}
          </View>
        }
      />
      <ListRow
        icon="storefront-outline"
        title="App Store"
        trailing={
          <PickerChip
            label="App Store"
            fill="surfaceVariant"
            options={FAULT_OPTIONS}
            value={state.storeFault ?? "none"}
            onChange={(fault) => controls.setStoreFault(fault === "none" ? null : fault)}
          />
        }
      />
      <SwitchRow
        icon="airplane"
        title="Airplane mode"
        isOn={!state.isOnline}
        onChange={(isOffline) => controls.setOnline(!isOffline)}
      />
      <SwitchRow
        icon="bell-off-outline"
        title="Deny notifications"
        isOn={state.areNotificationsDenied}
        onChange={controls.setNotificationsDenied}
      />
      <SwitchRow
        icon="image-off-outline"
        title="Deny photo access"
        isOn={state.arePhotosDenied}
        onChange={controls.setPhotosDenied}
      />
    </ListSection>
  );
};

const styles = StyleSheet.create({
  steps: { flexDirection: "row", gap: 6 },
});
