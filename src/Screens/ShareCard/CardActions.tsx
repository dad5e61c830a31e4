import { StyleSheet, View } from "react-native";
import { AppText } from "../../Components/AppText";
import { Banner } from "../../Components/Banner";
import { Button } from "../../Components/Button";
import { useServiceMutation } from "../../Hooks/useServiceMutation";
import { useSaveCardToPhotos, useShareCard } from "../../Hooks/useShareCard";
import { useShowToast } from "../../Hooks/useShowToast";
import { GAP } from "../../Theme/Layout";

/** `cardView` is null until the card is ready to be captured. */
export const CardActions = ({ cardView }: { cardView: View | null }) => {
  const saving = useSaveCardToPhotos();
  const sharing = useShareCard();
  const { mutate: openSettings } = useServiceMutation(({ links }) => links.openSystemSettings());
  const showToast = useShowToast();

  const confirmSave = (result: "saved" | "denied") => {
    if (result === "saved") showToast("Saved to Photos");
  };

  return (
    <>
      {saving.data === "denied" && (
        <Banner
          icon="image-off-outline"
          message="Chartcrest isn't allowed to add to your photos. Use Share instead."
          action={{ label: "Settings", onPress: () => openSettings() }}
        />
      )}
      <View style={styles.buttons}>
        <Button
          label="Save to Photos"
          icon="tray-arrow-down"
          variant="tonal"
          isBusy={saving.isPending}
          isDisabled={cardView === null || sharing.isPending}
          onPress={() => cardView && saving.mutate(cardView, { onSuccess: confirmSave })}
          style={styles.button}
        />
        <Button
          label="Share"
          icon="export-variant"
          isBusy={sharing.isPending}
          isDisabled={cardView === null || saving.isPending}
          onPress={() => cardView && sharing.mutate(cardView)}
          style={styles.button}
        />
      </View>
      <AppText variant="caption" color="secondaryText" style={styles.note}>
        {cardView === null ? "Loading the app icon…" : "1080 × 1350 image, sized for social feeds"}
      </AppText>
    </>
  );
};

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", gap: GAP },
  button: { flexGrow: 1, flexShrink: 1, minWidth: 104, minHeight: 48, paddingHorizontal: 12 },
  note: { textAlign: "center" },
});
