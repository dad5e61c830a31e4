import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { getCountryFlag, getCountryName, searchCountries, type CountryCode } from "../Model/Country";
import { GAP } from "../Theme/Layout";
import { AppText } from "./AppText";
import { EmptyState } from "./EmptyState";
import { Icon } from "./Icon";
import { ListCell } from "./List";
import { SearchField } from "./SearchField";
import { Touchable } from "./Touchable";

type CountryListProps = {
  /** Listed first until the user types. */
  pinnedCountries: readonly CountryCode[];
  selectedCountries: readonly CountryCode[];
  role: "radio" | "checkbox";
  onPressCountry(country: CountryCode): void;
};

/** All storefronts under a search field. */
export const CountryList = ({ pinnedCountries, selectedCountries, role, onPressCountry }: CountryListProps) => {
  const [query, setQuery] = useState("");
  const matches = searchCountries(query);
  const countries = query.trim() === "" ? [...new Set([...pinnedCountries, ...matches])] : matches;
  return (
    <>
      <SearchField label="Search countries" placeholder="Search countries" value={query} onChangeText={setQuery} />
      <View style={styles.list}>
        <FlashList
          // A new query remounts the list, which resets its scroll offset.
          key={query}
          data={countries}
          keyExtractor={(country) => country}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          ListEmptyComponent={<EmptyState icon="earth-off" title="No App Store country has that name." />}
          renderItem={({ item: country, index }) => (
            <ListCell isFirst={index === 0} isLast={index === countries.length - 1}>
              <CountryRow
                country={country}
                role={role}
                isSelected={selectedCountries.includes(country)}
                onPress={onPressCountry}
              />
            </ListCell>
          )}
        />
      </View>
    </>
  );
};

type CountryRowProps = Pick<CountryListProps, "role"> & {
  country: CountryCode;
  isSelected: boolean;
  onPress(country: CountryCode): void;
};

const CountryRow = ({ country, role, isSelected, onPress }: CountryRowProps) => (
  <Touchable
    role={role}
    aria-checked={isSelected}
    aria-label={getCountryName(country)}
    onPress={() => onPress(country)}
    style={styles.row}
  >
    <AppText variant="heading">{getCountryFlag(country)}</AppText>
    <AppText weight={isSelected ? "semibold" : "regular"} style={styles.name}>
      {getCountryName(country)}
    </AppText>
    {isSelected && <Icon name="check-circle" color="primary" />}
    {!isSelected && role === "checkbox" && <Icon name="circle-outline" color="secondaryText" />}
  </Touchable>
);

const styles = StyleSheet.create({
  list: { flex: 1 },
  row: { minHeight: 48, flexDirection: "row", alignItems: "center", gap: GAP, paddingVertical: 6 },
  name: { flex: 1 },
});
