import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { AppRow } from "../../Components/AppRow";
import { AppText } from "../../Components/AppText";
import { Icon } from "../../Components/Icon";
import { ListRow, ListSection } from "../../Components/List";
import { getCountryOption } from "../../Components/Option";
import { PickerChip } from "../../Components/PickerChip";
import { Sheet } from "../../Components/Sheet";
import { Touchable } from "../../Components/Touchable";
import { useSettings } from "../../Hooks/useSettings";
import { useSetWidgetSlot } from "../../Hooks/useWidgets";
import type { CountryCode } from "../../Model/Country";
import type { TrackedApp } from "../../Model/TrackedApp";
import { GAP } from "../../Theme/Layout";
import { useTheme } from "../../Theme/ThemeContext";
import { SLOT_NAMES } from "./SlotNames";

const ICON_SIZE = 40;

export const SlotList = ({ apps }: { apps: TrackedApp[] }) => (
  <ListSection
    title="Apps in your widgets"
    footer="App Rank starts with the first app. To show another, touch and hold the widget, then tap Edit Widget."
  >
    {SLOT_NAMES.map((slotName, slotIndex) => (
      <SlotRow key={slotName} slotName={slotName} slotIndex={slotIndex} apps={apps} />
    ))}
  </ListSection>
);

const SlotRow = ({ slotName, slotIndex, apps }: { slotName: string; slotIndex: number; apps: TrackedApp[] }) => {
  const slot = useSettings().widgetSlots[slotIndex];
  const setSlot = useSetWidgetSlot();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const slotApp = apps.find((app) => app.id === slot?.appId);

  const chooseApp = (appId: string | null) => {
    setIsSheetOpen(false);
    if (appId !== slotApp?.id) setSlot({ slotIndex, appId });
  };

  return (
    <>
      {slot && slotApp ? (
        <AppRow
          app={slotApp}
          caption={slotName}
          iconSize={ICON_SIZE}
          accessibilityLabel={`${slotName}: ${slotApp.name}`}
          onPress={() => setIsSheetOpen(true)}
          action={
            <SlotCountryChip
              label={`${slotName}'s country`}
              countries={slotApp.countries}
              country={slot.country}
              onChange={(country) => setSlot({ slotIndex, appId: slot.appId, country })}
            />
          }
        />
      ) : (
        <EmptySlotRow slotName={slotName} onPress={() => setIsSheetOpen(true)} />
      )}
      <Sheet title={slotName} isVisible={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <AppChoices apps={apps} selectedAppId={slotApp?.id} onChoose={chooseApp} />
      </Sheet>
    </>
  );
};

const EmptySlotRow = ({ slotName, onPress }: { slotName: string; onPress(): void }) => (
  <Touchable aria-label={`${slotName}: Choose an app`} onPress={onPress} style={styles.emptyRow}>
    <View style={[styles.emptyIcon, { backgroundColor: useTheme().surfaceVariant }]}>
      <Icon name="plus" color="primary" />
    </View>
    <View>
      <AppText variant="title" color="primary">
        Choose an app
      </AppText>
      <AppText variant="caption" color="secondaryText">
        {slotName}
      </AppText>
    </View>
  </Touchable>
);

type SlotCountryChipProps = {
  label: string;
  countries: CountryCode[];
  country: CountryCode;
  onChange(country: CountryCode): void;
};

const SlotCountryChip = ({ label, countries, country, onChange }: SlotCountryChipProps) => {
  const options = countries.map(getCountryOption);
  // The app can stop tracking the slot's country.
  const prompt = countries.includes(country) ? [] : [{ value: country, label: "Country" }];
  return (
    <View style={styles.countryChip}>
      <PickerChip
        label={label}
        options={[...prompt, ...options]}
        value={country}
        fill="surfaceVariant"
        onChange={onChange}
      />
    </View>
  );
};

type AppChoicesProps = { apps: TrackedApp[]; selectedAppId?: string; onChoose(appId: string | null): void };

const AppChoices = ({ apps, selectedAppId, onChoose }: AppChoicesProps) => (
  <ScrollView bounces={false} contentContainerStyle={styles.choices}>
    <ListSection>
      {apps.map((app) => (
        <AppRow
          key={app.id}
          app={app}
          caption={app.seller}
          iconSize={ICON_SIZE}
          accessibilityLabel={app.id === selectedAppId ? `${app.name}, selected` : app.name}
          trailing={app.id === selectedAppId && <Icon name="check-circle" color="primary" />}
          onPress={() => onChoose(app.id)}
        />
      ))}
    </ListSection>
    {selectedAppId !== undefined && (
      <ListSection>
        <ListRow icon="minus-circle-outline" title="Remove from widgets" isDestructive onPress={() => onChoose(null)} />
      </ListSection>
    )}
  </ScrollView>
);

const styles = StyleSheet.create({
  emptyRow: { flexDirection: "row", alignItems: "center", gap: GAP, paddingVertical: 10 },
  emptyIcon: { width: ICON_SIZE, height: ICON_SIZE, alignItems: "center", justifyContent: "center", borderRadius: 9 },
  countryChip: { maxWidth: "45%" },
  choices: { gap: GAP },
});
