import { loadAppContext } from "../../src/Services/loadAppContext";
import { createFakeDependencies } from "../fakes/FakeDependencies";
import { createScriptedCatalog } from "../fakes/ScriptedCatalog";

/** The real services over fakes. `fakes` has the controls, and `catalog` is `fakes.catalog`. */
export const createTestContext = async () => {
  const fakes = await createFakeDependencies(createScriptedCatalog);
  return { fakes, catalog: fakes.catalog, context: await loadAppContext(fakes) };
};

/** A new process on the same phone: the database, the storage and the fakes persist, in-memory state does not. */
export const restartContext = (fakes) => loadAppContext({ ...fakes });

/** Advances fake timers until `promise` settles, and returns its outcome. */
export const runUntilSettled = async <Result>(promise: Promise<Result>): Promise<Result> => {
  let isSettled = false;
  const markSettled = () => (isSettled = true);
  promise.then(markSettled, markSettled);
  await jest.advanceTimersByTimeAsync(0);
  while (!isSettled) await jest.advanceTimersToNextTimerAsync();
  return promise;
};
