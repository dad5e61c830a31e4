import { StyleSheet } from "react-native";
import { AppText } from "../../Components/AppText";
import { ListSection } from "../../Components/List";
import { getCountryFlag, getCountryName } from "../../Model/Country";
import type { TopTerritory } from "../../Model/Sales/Dashboard";
import { DownloadsHeading, DownloadsRow } from "./DownloadsRow";

export const TopTerritories = ({ territories }: { territories: TopTerritory[] }) => (
  <ListSection>
    <DownloadsHeading title="Top territories" />
    {territories.map(({ country, downloads }) => (
      <DownloadsRow
        key={country}
        leading={
          <AppText allowFontScaling={false} style={styles.flag}>
            {getCountryFlag(country)}
          </AppText>
        }
        name={getCountryName(country)}
        downloads={downloads}
        maxDownloads={territories[0]?.downloads ?? 0}
      />
    ))}
  </ListSection>
);

const styles = StyleSheet.create({
  flag: { width: 36, fontSize: 24, lineHeight: 32, textAlign: "center" },
});
