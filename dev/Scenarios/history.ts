import type { Scenario } from "./Scenario";

export const HISTORY_SCENARIOS: Record<string, Scenario> = {};
