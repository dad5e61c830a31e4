import type { Database } from "../../Database/Database";
import { selectSeriesStates } from "../../Database/Series";
import type { CountryCode } from "../../Model/Country";
import type { Settings } from "../../Model/Settings";
import type { SeriesState } from "../../Model/Snapshot";
import { listTrackedChartIds, type TrackedApp } from "../../Model/TrackedApp";
import { findBestSeries, pickSeries } from "../../Model/TrackingSummary";
import type { AppContext } from "../AppContext";
import { requireTrackedApp } from "../Tracking/TrackedApps";

/** The best-ranked series of `app` among its tracked charts in `countries`. */
export const findWidgetSeries = (database: Database, app: TrackedApp, countries: CountryCode[]): SeriesState | null =>
  findBestSeries(pickSeries(selectSeriesStates(database, app.id), listTrackedChartIds({ ...app, countries })));

/** `appId` is null to empty the slot. Without `country`, the slot gets the one where the app ranks best. */
type SlotChoice = { slotIndex: number; appId: string | null; country?: CountryCode };

export const setWidgetSlot = (context: AppContext, { slotIndex, appId, country }: SlotChoice): Promise<void> => {
  const widgetSlots: Settings["widgetSlots"] = [...context.settings.getState().widgetSlots];
  if (appId === null) {
    widgetSlots[slotIndex] = null;
  } else {
    const app = requireTrackedApp(context, appId);
    const bestCountry = findWidgetSeries(context.database, app, app.countries)?.chartId.country;
    widgetSlots[slotIndex] = { appId, country: country ?? bestCountry ?? app.countries[0] ?? app.country };
  }
  return context.settings.update({ widgetSlots });
};
