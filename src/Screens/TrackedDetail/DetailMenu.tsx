import { useState } from "react";
import { IconButton } from "../../Components/IconButton";
import { MenuSheet, type MenuItem } from "../../Components/MenuSheet";
import { UntrackDialog } from "../../Components/UntrackDialog";
import { useHistoryCsvExport } from "../../Hooks/useHistoryCsvExport";
import type { ChartId } from "../../Model/Chart";
import { TOP_COUNTRIES } from "../../Model/Country";
import type { TrackedApp } from "../../Model/TrackedApp";
import type { ModalProps } from "../../Navigation/Routes";

type DetailMenuProps = {
  app: TrackedApp;
  chartId: ChartId | null;
  navigation: ModalProps<"TrackedDetail">["navigation"];
  onDelete(): void;
};

export const DetailMenu = ({ app, chartId, navigation, onDelete }: DetailMenuProps) => {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const { mutate: exportCsv } = useHistoryCsvExport();
  const listingParams = { appId: app.id, country: chartId?.country };

  // `pop` returns to this app's detail if it is already in the stack, since iOS cannot reorder presented screens.
  const openScan = () =>
    navigation.navigate(
      "AppDetail",
      { ...listingParams, platform: chartId?.platform, startsScan: true },
      { pop: true },
    );

  const items: MenuItem[] = [
    { title: `Scan the top ${TOP_COUNTRIES.length} countries`, icon: "earth", onPress: openScan },
    { title: "Keywords", icon: "text-search", onPress: () => navigation.navigate("Keywords", listingParams) },
    { title: "Export history as CSV", icon: "file-table-outline", onPress: () => exportCsv(app.id) },
    {
      title: "Delete from tracking",
      icon: "trash-can-outline",
      isDestructive: true,
      onPress: () => setIsConfirmingDelete(true),
    },
  ];

  return (
    <>
      <IconButton icon="dots-vertical" label="More actions" color="onHeader" onPress={() => setIsMenuOpen(true)} />
      <MenuSheet title={app.name} items={items} isVisible={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
      <UntrackDialog
        appName={app.name}
        isVisible={isConfirmingDelete}
        onConfirm={onDelete}
        onClose={() => setIsConfirmingDelete(false)}
      />
    </>
  );
};
