import { StyleSheet, View } from "react-native";
import { AppIcon } from "../../Components/AppIcon";
import { AppText } from "../../Components/AppText";
import { Card } from "../../Components/Card";
import type { AppListing } from "../../Model/StoreApp";
import { GAP } from "../../Theme/Layout";
import { CharacterCount } from "./CharacterCount";
import { SubtitleField } from "./SubtitleField";

type ListingCardProps = { listing: AppListing; subtitle: string };

export const ListingCard = ({ listing, subtitle }: ListingCardProps) => (
  <Card>
    <View accessible style={styles.titleRow}>
      <AppIcon app={listing} size={48} />
      <View style={styles.title}>
        <AppText variant="title" numberOfLines={3}>
          {listing.name}
        </AppText>
        <CharacterCount text={listing.name} />
      </View>
    </View>
    <SubtitleField appId={listing.id} country={listing.country} savedText={subtitle} />
  </Card>
);

const styles = StyleSheet.create({
  titleRow: { flexDirection: "row", alignItems: "center", gap: GAP },
  title: { flex: 1, gap: 2 },
});
