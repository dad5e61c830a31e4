import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { Dialog } from "../../Components/Dialog";
import { ListRow } from "../../Components/List";
import { useCacheByteCount, useClearCache } from "../../Hooks/useCache";
import { useShowToast } from "../../Hooks/useShowToast";
import { formatByteCount } from "../../Model/Format";

export const ClearCacheRow = () => {
  const byteCount = useCacheByteCount(useIsFocused());
  const { mutate: clearCache, isPending } = useClearCache();
  const showToast = useShowToast();
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  const confirmClear = () => {
    setIsDialogVisible(false);
    clearCache(undefined, { onSuccess: () => showToast("Cache cleared") });
  };

  return (
    <>
      <ListRow
        icon="broom"
        title="Clear cache"
        description="Browsed charts, scans and listings"
        value={byteCount === undefined ? undefined : formatByteCount(byteCount)}
        isDisabled={isPending}
        onPress={() => setIsDialogVisible(true)}
      />
      <Dialog
        title="Clear the cache?"
        message="This removes scan results, app listings, icons and the charts you don't track. Your tracked apps, rank history, Top Movers and sales stay."
        confirmLabel="Clear"
        isVisible={isDialogVisible}
        onConfirm={confirmClear}
        onClose={() => setIsDialogVisible(false)}
      />
    </>
  );
};
