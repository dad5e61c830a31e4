import { StyleSheet, View } from "react-native";
import { AppRow } from "../../Components/AppRow";
import { IconButton } from "../../Components/IconButton";
import type { BadgeScope } from "../../Hooks/useRankBadges";
import { getCategoryName } from "../../Model/Category";
import { joinCaption } from "../../Model/Format";
import { PLATFORMS } from "../../Model/Platform";
import type { StoreApp } from "../../Model/StoreApp";
import { PlatformBadge } from "./PlatformBadge";

export const RESULT_ICON_SIZE = 56;
export const RESULT_ROW_HEIGHT = 86;

export type ResultActions = {
  badgeScope: BadgeScope;
  onOpen(app: StoreApp): void;
  onTrack(app: StoreApp): void;
  onOpenHistory(app: StoreApp): void;
};

type SearchResultRowProps = ResultActions & { app: StoreApp; isTracked: boolean; isVisible: boolean };

export const SearchResultRow = ({
  app,
  isTracked,
  isVisible,
  badgeScope,
  onOpen,
  onTrack,
  onOpenHistory,
}: SearchResultRowProps) => (
  <AppRow
    app={app}
    iconSize={RESULT_ICON_SIZE}
    caption={joinCaption(app.seller, getCategoryName(app.categoryId))}
    onPress={() => onOpen(app)}
    action={
      isTracked ? (
        <IconButton
          icon="check"
          label={`Open history of ${app.name}`}
          color="onPrimary"
          fill="primary"
          onPress={() => onOpenHistory(app)}
        />
      ) : (
        <IconButton
          icon="plus"
          label={`Track ${app.name}`}
          color="primary"
          fill="surfaceVariant"
          onPress={() => onTrack(app)}
        />
      )
    }
  >
    <View style={styles.badges}>
      {PLATFORMS.map((platform) => (
        <PlatformBadge key={platform} app={app} platform={platform} scope={badgeScope} isVisible={isVisible} />
      ))}
    </View>
  </AppRow>
);

const styles = StyleSheet.create({
  badges: { flexDirection: "row", flexWrap: "wrap", gap: 4, paddingTop: 4 },
});
