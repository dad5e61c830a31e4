import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { CountryChip } from "../../Components/CountryChip";
import { ModalScreen } from "../../Components/ModalScreen";
import { useKeywords } from "../../Hooks/useKeywords";
import { useSettings } from "../../Hooks/useSettings";
import { useTrackedApp } from "../../Hooks/useTrackedApps";
import type { CountryCode } from "../../Model/Country";
import { getHomeCountry } from "../../Model/Settings";
import type { ModalProps } from "../../Navigation/Routes";
import { DEFAULT_SELECTION } from "./KeywordControls";
import { KeywordList } from "./KeywordList";
import { ListingCard } from "./ListingCard";
import { MissingListing, StaleListingBanner } from "./ListingStates";

export const KeywordsScreen = ({ navigation, route }: ModalProps<"Keywords">) => {
  const { appId } = route.params;
  const { defaultCountries } = useSettings();
  const trackedApp = useTrackedApp(appId);
  const [country, setCountry] = useState<CountryCode>(
    route.params.country ?? trackedApp?.country ?? getHomeCountry({ defaultCountries }),
  );
  const [selection, setSelection] = useState(DEFAULT_SELECTION);
  const { stored, subtitle, keywords, error, retry } = useKeywords(appId, country);

  const countryChip = (
    <View style={styles.country}>
      <CountryChip
        isCompact
        country={country}
        pinnedCountries={[...(trackedApp?.countries ?? []), ...defaultCountries]}
        onChange={setCountry}
      />
    </View>
  );

  return (
    <ModalScreen title="Keywords" onClose={navigation.goBack} actions={countryChip}>
      {stored ? (
        <KeywordList
          // Resets the scroll offset and the subtitle field.
          key={country}
          listing={stored.listing}
          keywords={keywords}
          isTracked={trackedApp !== null}
          selection={selection}
          onChangeSelection={setSelection}
          onAddCompetitor={() => navigation.navigate("CompetitorPicker", { appId })}
        >
          <StaleListingBanner fetchedAt={stored.fetchedAt} error={error} onRetry={retry} />
          <ListingCard listing={stored.listing} subtitle={subtitle} />
        </KeywordList>
      ) : (
        <MissingListing country={country} isUnsold={stored === null} error={error} onRetry={retry} />
      )}
    </ModalScreen>
  );
};

const styles = StyleSheet.create({
  country: { maxWidth: "45%", flexDirection: "row", marginRight: 10 },
});
