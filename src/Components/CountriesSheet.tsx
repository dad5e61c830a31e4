import xor from "lodash/xor";
import { useState } from "react";
import { MAX_TRACKED_COUNTRIES, TOP_COUNTRIES, type CountryCode } from "../Model/Country";
import { Banner } from "./Banner";
import { Button } from "./Button";
import { CountryList } from "./CountryList";
import { Sheet } from "./Sheet";

type CountriesFormProps = { countries: readonly CountryCode[]; onSave(countries: CountryCode[]): void };

type CountriesSheetProps = CountriesFormProps & { title: string; isVisible: boolean; onClose(): void };

/** A sheet to choose from 1 to `MAX_TRACKED_COUNTRIES` storefronts, kept in the order of selection. */
export const CountriesSheet = ({ title, isVisible, onClose, countries, onSave }: CountriesSheetProps) => (
  <Sheet title={title} fillsHeight isVisible={isVisible} onClose={onClose}>
    <CountriesForm
      countries={countries}
      onSave={(selectedCountries) => {
        onClose();
        onSave(selectedCountries);
      }}
    />
  </Sheet>
);

const CountriesForm = ({ countries, onSave }: CountriesFormProps) => {
  const [selectedCountries, setSelectedCountries] = useState([...countries]);
  const [isOverLimit, setIsOverLimit] = useState(false);

  const toggleCountry = (country: CountryCode) => {
    const nextCountries = xor(selectedCountries, [country]);
    const exceedsLimit = nextCountries.length > MAX_TRACKED_COUNTRIES;
    setIsOverLimit(exceedsLimit);
    if (!exceedsLimit) setSelectedCountries(nextCountries);
  };

  return (
    <>
      <CountryList
        role="checkbox"
        pinnedCountries={[...countries, ...TOP_COUNTRIES.slice(0, MAX_TRACKED_COUNTRIES)]}
        selectedCountries={selectedCountries}
        onPressCountry={toggleCountry}
      />
      {isOverLimit && <Banner message={`The limit is ${MAX_TRACKED_COUNTRIES} countries. Remove one first.`} />}
      <Button
        label={
          selectedCountries.length === 0
            ? "Choose at least one country"
            : `Save (${selectedCountries.length} of ${MAX_TRACKED_COUNTRIES} countries)`
        }
        isDisabled={selectedCountries.length === 0}
        onPress={() => onSave(selectedCountries)}
      />
    </>
  );
};
