import type { Scenario } from "./Scenario";

export const KEYWORDS_SCENARIOS: Record<string, Scenario> = {};
