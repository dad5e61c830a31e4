import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { Keyboard, StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText } from "../../Components/AppText";
import { Banner } from "../../Components/Banner";
import { CountryChip } from "../../Components/CountryChip";
import { getPlatformOption, type Option } from "../../Components/Option";
import { PageControls } from "../../Components/Page";
import { SearchField } from "../../Components/SearchField";
import { SegmentedControl } from "../../Components/SegmentedControl";
import { TabScreen } from "../../Components/TabScreen";
import { useIsOnline } from "../../Hooks/useIsOnline";
import { useSearchText } from "../../Hooks/useSearch";
import { useDeviceState, useSettings, useUpdateDeviceState } from "../../Hooks/useSettings";
import { useTrackApp } from "../../Hooks/useTrackedApps";
import { getCountryFlag, joinCountryNames, type CountryCode } from "../../Model/Country";
import { PLATFORMS, type StorePlatform } from "../../Model/Platform";
import { addRecentSearch, MAX_QUERY_LENGTH, normalizeQuery } from "../../Model/SearchQuery";
import { getHomeCountry } from "../../Model/Settings";
import type { StoreApp } from "../../Model/StoreApp";
import type { TabProps } from "../../Navigation/Routes";
import { GAP } from "../../Theme/Layout";
import { SearchResults } from "./SearchResults";
import { SearchStart } from "./SearchStart";

const GLOBAL_COUNTRY_COUNT = 3;
/** Below this window width the full labels beside the mode switch would be truncated. */
const MIN_FULL_LABEL_WIDTH = 375;

const MODE_OPTIONS: Option<boolean>[] = [
  { value: false, label: "Country" },
  { value: true, label: "Global" },
];

export const SearchScreen = ({ navigation }: TabProps<"Search">) => {
  const settings = useSettings();
  const { recentSearches } = useDeviceState();
  const updateDeviceState = useUpdateDeviceState();
  const trackApp = useTrackApp();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const isNarrow = useWindowDimensions().width < MIN_FULL_LABEL_WIDTH;
  const { text, query, changeText, submitText } = useSearchText();
  const [isGlobal, setIsGlobal] = useState(false);
  // Null follows the default in Settings until the user chooses here.
  const [chosenPlatform, setChosenPlatform] = useState<StorePlatform | null>(null);
  const [chosenCountry, setChosenCountry] = useState<CountryCode | null>(null);
  const platform = chosenPlatform ?? settings.defaultPlatform;
  const country = chosenCountry ?? getHomeCountry(settings);
  const countries = isGlobal ? settings.defaultCountries.slice(0, GLOBAL_COUNTRY_COUNT) : [country];

  const rememberSearch = (searchText: string) => {
    if (searchText === "" || searchText.length > MAX_QUERY_LENGTH) return;
    updateDeviceState({ recentSearches: addRecentSearch(recentSearches, searchText) });
  };

  const submitSearch = (searchText: string) => {
    Keyboard.dismiss();
    submitText(searchText);
    rememberSearch(normalizeQuery(searchText));
  };

  const openResult = (app: StoreApp) => {
    Keyboard.dismiss();
    rememberSearch(query);
    navigation.navigate("AppDetail", { appId: app.id, country: app.country, platform, startsScan: isGlobal });
  };

  const trackResult = (app: StoreApp) => {
    rememberSearch(query);
    trackApp({ app, platform });
  };

  return (
    <TabScreen title="Search">
      <PageControls>
        {!isOnline && <Banner icon="cloud-off-outline" message="Offline — search needs a connection" />}
        <SearchField
          label="Search apps"
          placeholder="Name, ID or App Store link"
          value={text}
          isDisabled={!isOnline}
          onChangeText={changeText}
          onSubmitEditing={() => submitSearch(text)}
        />
        <SegmentedControl
          label="Platform"
          options={PLATFORMS.map(getPlatformOption)}
          value={platform}
          onChange={setChosenPlatform}
        />
        <View style={styles.modeRow}>
          <SegmentedControl
            label="Search mode"
            options={MODE_OPTIONS}
            value={isGlobal}
            onChange={setIsGlobal}
            style={styles.mode}
          />
          {isGlobal ? (
            <AppText
              variant="caption"
              color="secondaryText"
              numberOfLines={1}
              aria-label={`Results from ${joinCountryNames(countries)}`}
            >
              {isNarrow ? "From" : "Results from"} {countries.map(getCountryFlag).join(" ")}
            </AppText>
          ) : (
            <CountryChip
              isCompact={isNarrow}
              country={country}
              pinnedCountries={settings.defaultCountries}
              onChange={setChosenCountry}
            />
          )}
        </View>
      </PageControls>
      {query === "" ? (
        <SearchStart
          recentSearches={isOnline ? recentSearches : []}
          onSearch={submitSearch}
          onClear={() => updateDeviceState({ recentSearches: [] })}
        />
      ) : (
        <SearchResults
          query={query}
          platform={platform}
          badgeScope={{ countries, isGlobal, isActive: isFocused }}
          onOpen={openResult}
          onTrack={trackResult}
          onOpenHistory={(app) => navigation.navigate("TrackedDetail", { appId: app.id })}
          onSearchGlobally={isGlobal ? undefined : () => setIsGlobal(true)}
        />
      )}
    </TabScreen>
  );
};

const styles = StyleSheet.create({
  modeRow: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", gap: GAP },
  mode: { width: "48%", minWidth: 156, maxWidth: 240 },
});
