import attempt from "lodash/attempt";
import * as z from "zod";
import { selectSalesConnection } from "../../Database/SalesConnection";
import { salesCredentialsSchema, type SalesCredentials } from "../../Model/Sales/Credentials";
import type { AppContext } from "../AppContext";

const KEYCHAIN_KEY = "sales.credentials";

const keychainItemSchema = z.object({ connectedAt: z.number(), credentials: salesCredentialsSchema });

type KeychainItem = z.infer<typeof keychainItemSchema>;

/**
 * The credentials of the connection in the database, or null. The keychain outlives an uninstall and the database
 * does not, so an item with another `connectedAt` belongs to an earlier install and is never returned.
 */
export const loadCredentials = async ({ secureStorage, database }: AppContext): Promise<SalesCredentials | null> => {
  const text = await secureStorage.getItem(KEYCHAIN_KEY);
  const { data: item } = keychainItemSchema.safeParse(attempt((): unknown => JSON.parse(text ?? "")));
  return item && item.connectedAt === selectSalesConnection(database)?.connectedAt ? item.credentials : null;
};

export const deleteCredentials = ({ secureStorage }: AppContext): Promise<void> =>
  secureStorage.deleteItem(KEYCHAIN_KEY);

/** Writes `item` and then runs `commit`. When `commit` throws, the previous item is restored. */
export const replaceCredentials = async (
  context: AppContext,
  item: KeychainItem,
  commit: () => void,
): Promise<void> => {
  const { secureStorage } = context;
  // An item that can no longer be decrypted must not prevent its own replacement.
  const previousText = await secureStorage.getItem(KEYCHAIN_KEY).catch(() => null);
  await secureStorage.setItem(KEYCHAIN_KEY, JSON.stringify(item));
  try {
    commit();
  } catch (error) {
    await (previousText === null ? deleteCredentials(context) : secureStorage.setItem(KEYCHAIN_KEY, previousText));
    throw error;
  }
};

/** Removes a key that an earlier install left in the keychain. */
export const deleteOrphanedCredentials = async (context: AppContext): Promise<void> => {
  if (selectSalesConnection(context.database) === null) await deleteCredentials(context);
};
