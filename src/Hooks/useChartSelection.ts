import { useState } from "react";
import { getCategoryName } from "../Model/Category";
import { getChartKey, isChartPublished, type ChartId } from "../Model/Chart";
import { getInitialChartId, resolveCategoryId } from "../Model/ChartSelection";
import { PLATFORM_NAMES } from "../Model/Platform";
import { useDeviceState, useSettings, useUpdateDeviceState } from "./useSettings";
import { useShowToast } from "./useShowToast";

/** The chart that the Charts tab shows. It can be an unpublished one, but only a published one is persisted. */
export const useChartSelection = () => {
  const settings = useSettings();
  const { lastBrowsedChartKey } = useDeviceState();
  const updateDeviceState = useUpdateDeviceState();
  const showToast = useShowToast();
  const [selectedChartId, setSelectedChartId] = useState<ChartId | null>(null);
  const chartId = selectedChartId ?? getInitialChartId(lastBrowsedChartKey, settings);

  const updateChartId = (changes: Partial<ChartId>) => {
    const requested = { ...chartId, ...changes };
    const resolved = { ...requested, categoryId: resolveCategoryId(requested.categoryId, requested.platform) };
    if (resolved.categoryId !== requested.categoryId) {
      const missingChart = `${PLATFORM_NAMES[requested.platform]} has no ${getCategoryName(requested.categoryId)} chart`;
      showToast(`${missingChart}. Showing ${getCategoryName(resolved.categoryId)}.`);
    }
    setSelectedChartId(resolved);
    if (isChartPublished(resolved)) updateDeviceState({ lastBrowsedChartKey: getChartKey(resolved) });
  };

  return { chartId, updateChartId };
};
