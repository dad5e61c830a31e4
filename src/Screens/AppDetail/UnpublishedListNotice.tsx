import { EmptyState } from "../../Components/EmptyState";
import { PLATFORM_ICONS } from "../../Components/Icon";
import { MAC_FEED_NOTICE } from "../../Model/Chart";
import { PLATFORM_NAMES, type StorePlatform } from "../../Model/Platform";
import type { StoreApp } from "../../Model/StoreApp";

type UnpublishedListNoticeProps = { app: StoreApp; onChangePlatform(platform: StorePlatform): void };

export const UnpublishedListNotice = ({ app, onChangePlatform }: UnpublishedListNoticeProps) => {
  const otherPlatform = app.platforms.find((platform) => platform !== "mac");
  return (
    <EmptyState
      icon="laptop-off"
      title={MAC_FEED_NOTICE}
      action={
        otherPlatform && {
          label: `Show ${PLATFORM_NAMES[otherPlatform]} ranks`,
          icon: PLATFORM_ICONS[otherPlatform],
          onPress: () => onChangePlatform(otherPlatform),
        }
      }
    />
  );
};
