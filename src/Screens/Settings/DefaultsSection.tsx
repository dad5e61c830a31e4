import { useState } from "react";
import { CountriesSheet } from "../../Components/CountriesSheet";
import { ListRow, ListSection } from "../../Components/List";
import { getPlatformOption } from "../../Components/Option";
import { useSettings, useUpdateSettings } from "../../Hooks/useSettings";
import { getCountryFlag, type CountryCode } from "../../Model/Country";
import { PLATFORMS } from "../../Model/Platform";
import { SegmentedRow } from "./SegmentedRow";

/** A no-break space keeps the flag and the code on one line. */
const formatCountry = (country: CountryCode): string => `${getCountryFlag(country)}\u00A0${country}`;

export const DefaultsSection = () => {
  const { defaultCountries, defaultPlatform } = useSettings();
  const updateSettings = useUpdateSettings();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <ListSection title="Defaults" footer="For searches and the next apps you track.">
        <ListRow
          icon="earth"
          title="Default countries"
          description={defaultCountries.map(formatCountry).join("  ")}
          hasChevron
          onPress={() => setIsSheetVisible(true)}
        />
        <SegmentedRow
          icon="devices"
          title="Default platform"
          options={PLATFORMS.map(getPlatformOption)}
          value={defaultPlatform}
          onChange={(platform) => updateSettings({ defaultPlatform: platform })}
        />
      </ListSection>
      <CountriesSheet
        title="Default countries"
        isVisible={isSheetVisible}
        countries={defaultCountries}
        onSave={(countries) => updateSettings({ defaultCountries: countries })}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
};
