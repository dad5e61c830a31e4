import type { Scenario } from "./Scenario";

export const SEARCH_SCENARIOS: Record<string, Scenario> = {};
