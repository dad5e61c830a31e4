import { CHARTS_SCENARIOS } from "./charts";
import { seedHeavyUse } from "./heavy";
import { HISTORY_SCENARIOS } from "./history";
import { KEYWORDS_SCENARIOS } from "./keywords";
import { SALES_SCENARIOS, seedDemoSales } from "./sales";
import type { Scenario } from "./Scenario";
import { SEARCH_SCENARIOS } from "./search";
import { seedDemo } from "./seedDemo";
import { SETTINGS_SCENARIOS } from "./settings";
import { TRACKING_SCENARIOS } from "./tracking";
import { WIDGETS_SCENARIOS } from "./widgets";

const seedDemoWithSales: Scenario = async (fakes, context) => {
  await seedDemo(fakes, context);
  await seedDemoSales(fakes, context);
};

export const SCENARIOS: Record<string, Scenario> = {
  demo: seedDemoWithSales,
  heavy: seedHeavyUse,
  fresh: () => {},
  offline: async (fakes, context) => {
    await seedDemoWithSales(fakes, context);
    fakes.networkMonitor.setOnline(false);
  },
  ...SEARCH_SCENARIOS,
  ...TRACKING_SCENARIOS,
  ...HISTORY_SCENARIOS,
  ...CHARTS_SCENARIOS,
  ...KEYWORDS_SCENARIOS,
  ...SALES_SCENARIOS,
  ...WIDGETS_SCENARIOS,
  ...SETTINGS_SCENARIOS,
};
