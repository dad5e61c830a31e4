import type { Scenario } from "./Scenario";

export const CHARTS_SCENARIOS: Record<string, Scenario> = {};
