import noop from "lodash/noop";
import { useEffect } from "react";
import { deleteOrphanedCredentials } from "../Services/Sales/StoredCredentials";
import { useAppContext } from "./useAppContext";

/** A failure needs no message: the key is never used, and the next launch tries again. */
export const useOrphanedCredentialCleanup = (): void => {
  const context = useAppContext();
  useEffect(() => void deleteOrphanedCredentials(context).catch(noop), [context]);
};
