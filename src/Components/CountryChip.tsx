import { useState } from "react";
import { getCountryFlag, getCountryName, getShortCountryName, type CountryCode } from "../Model/Country";
import { Chip } from "./Chip";
import { CountryList } from "./CountryList";
import { Sheet } from "./Sheet";

type CountryChipProps = {
  country: CountryCode;
  onChange(country: CountryCode): void;
  /** Listed first in the sheet, usually the default countries. */
  pinnedCountries: readonly CountryCode[];
  /** Shows "UK" for "United Kingdom". */
  isCompact?: boolean;
};

/** A chip that opens a searchable sheet to choose one storefront. */
export const CountryChip = ({ country, onChange, pinnedCountries, isCompact }: CountryChipProps) => {
  const [isOpen, setIsOpen] = useState(false);

  const selectCountry = (selectedCountry: CountryCode) => {
    setIsOpen(false);
    onChange(selectedCountry);
  };

  return (
    <>
      <Chip
        label={`${getCountryFlag(country)} ${isCompact ? getShortCountryName(country) : getCountryName(country)}`}
        accessibilityLabel={`Country: ${getCountryName(country)}`}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <Sheet title="Country" fillsHeight isVisible={isOpen} onClose={() => setIsOpen(false)}>
        <CountryList
          role="radio"
          pinnedCountries={[country, ...pinnedCountries]}
          selectedCountries={[country]}
          onPressCountry={selectCountry}
        />
      </Sheet>
    </>
  );
};
