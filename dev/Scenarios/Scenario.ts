import type { AppContext } from "../../src/Services/AppContext";
import type { FakeDependencies } from "../../test/fakes/FakeDependencies";
import type { DemoCatalog } from "../Catalog/DemoCatalog";

/** Prepares the fakes and the stored data before the app mounts. */
export type Scenario = (fakes: FakeDependencies<DemoCatalog>, context: AppContext) => void | Promise<void>;
