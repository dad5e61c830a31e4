import type { Scenario } from "./Scenario";

export const seedDemo: Scenario = () => {};
