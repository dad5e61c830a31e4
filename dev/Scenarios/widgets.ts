import { FEATURED_APP_IDS as IDS } from "../Catalog/DemoCatalog";
import type { Scenario } from "./Scenario";
import { seedDemo } from "./seedDemo";

const openWidgetSettings: Scenario = ({ links }) => void (links.initialUrl = "chartcrest://widgets");

export const WIDGETS_SCENARIOS: Record<string, Scenario> = {
  widgets: async (fakes, context) => {
    await seedDemo(fakes, context);
    await context.settings.update({
      widgetSlots: [
        { appId: IDS.nimbus, country: "GB" },
        { appId: IDS.inkwell, country: "DE" },
        { appId: IDS.streakline, country: "US" },
      ],
    });
    await openWidgetSettings(fakes, context);
  },
  /** An unranked app, a country that is no longer tracked, and an unset slot. */
  "widgets-partial": async (fakes, context) => {
    await seedDemo(fakes, context);
    await context.settings.update({
      widgetSlots: [{ appId: IDS.tidewise, country: "US" }, { appId: IDS.inkwell, country: "JP" }, null],
    });
    await openWidgetSettings(fakes, context);
  },
  "widgets-fresh": openWidgetSettings,
};
