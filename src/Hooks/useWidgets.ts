import type { WidgetSnapshot } from "../Model/WidgetSnapshot";
import { getWidgetSnapshot } from "../Services/Widgets/getWidgetSnapshot";
import { setWidgetSlot } from "../Services/Widgets/WidgetSlots";
import { useServiceMutation } from "./useServiceMutation";
import { useSettings } from "./useSettings";
import { useStoredData } from "./useStoredData";

export const useWidgetSnapshot = (): WidgetSnapshot =>
  useStoredData(["tracking"], ["widgetSnapshot", useSettings().widgetSlots], getWidgetSnapshot);

export const useSetWidgetSlot = () => useServiceMutation(setWidgetSlot).mutate;
