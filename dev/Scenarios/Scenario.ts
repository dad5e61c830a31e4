import type { AppContext } from "../../src/Services/AppContext";
import type { FakeDependencies } from "../../test/fakes/FakeDependencies";

/** Prepares the fakes and the stored data before the app mounts. */
export type Scenario = (fakes: FakeDependencies, context: AppContext) => void | Promise<void>;
