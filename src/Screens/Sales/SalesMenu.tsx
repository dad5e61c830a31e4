import { useState } from "react";
import { Dialog } from "../../Components/Dialog";
import { IconButton } from "../../Components/IconButton";
import { MenuSheet, type MenuItem } from "../../Components/MenuSheet";
import { useNow } from "../../Hooks/useNow";
import { useDisconnectSales } from "../../Hooks/useSales";
import { formatAge } from "../../Model/Time";

type SalesMenuProps = { syncedAt: number | null; onRefresh(): void; onReconnect(): void };

export const SalesMenu = ({ syncedAt, onRefresh, onReconnect }: SalesMenuProps) => {
  const now = useNow();
  const disconnect = useDisconnectSales();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);

  const items: MenuItem[] = [
    {
      title: "Refresh",
      description: syncedAt === null ? undefined : `Updated ${formatAge(syncedAt, now)}`,
      icon: "refresh",
      onPress: onRefresh,
    },
    { title: "Use another key", icon: "key-outline", onPress: onReconnect },
    { title: "Disconnect", icon: "link-variant-off", isDestructive: true, onPress: () => setIsConfirming(true) },
  ];

  const confirmDisconnect = () => {
    setIsConfirming(false);
    disconnect();
  };

  return (
    <>
      <IconButton icon="dots-vertical" label="Sales options" onPress={() => setIsMenuVisible(true)} />
      <MenuSheet
        title="App Store Connect"
        items={items}
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
      />
      <Dialog
        title="Disconnect App Store Connect?"
        message="This removes your key and sales figures from this phone. You'll need your .p8 file to connect again."
        confirmLabel="Disconnect"
        isDestructive
        isVisible={isConfirming}
        onConfirm={confirmDisconnect}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
};
