import type { Scenario } from "./Scenario";

export const WIDGETS_SCENARIOS: Record<string, Scenario> = {};
