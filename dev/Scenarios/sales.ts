import type { Scenario } from "./Scenario";

export const SALES_SCENARIOS: Record<string, Scenario> = {};

export const seedDemoSales: Scenario = () => {};
