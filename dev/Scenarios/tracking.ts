import type { Scenario } from "./Scenario";

export const TRACKING_SCENARIOS: Record<string, Scenario> = {};
