import { useState } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../../Components/AppText";
import { Icon } from "../../Components/Icon";
import { ListCell, ListRow } from "../../Components/List";
import { formatCountryCount, getCountryName, type CountryCode } from "../../Model/Country";
import { CARD_PADDING } from "../../Theme/Layout";

type RankTableFooterProps = { hasRows: boolean; unrankedCountries: CountryCode[] };

/** The countries that were checked and have no rank, folded into one line. */
export const RankTableFooter = ({ hasRows, unrankedCountries }: RankTableFooterProps) => {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      {unrankedCountries.length > 0 && (
        <ListCell isFirst={!hasRows} isLast={!hasRows}>
          <ListRow
            title={`Not ranked in ${formatCountryCount(unrankedCountries.length)}`}
            description={isExpanded ? unrankedCountries.map(getCountryName).sort().join(" · ") : undefined}
            trailing={<Icon name={isExpanded ? "chevron-up" : "chevron-down"} color="secondaryText" />}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </ListCell>
      )}
      {hasRows && (
        <ListCell isFirst={false} isLast>
          <AppText variant="caption" color="secondaryText" style={styles.hint}>
            Tap a rank to share it, or a heading to sort.
          </AppText>
        </ListCell>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  hint: { paddingVertical: CARD_PADDING, textAlign: "center" },
});
