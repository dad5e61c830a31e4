import { UserError } from "../../Model/Errors";
import { getKeyIdFromFileName, KEY_FAULT_MESSAGES, MAX_KEY_LENGTH } from "../../Model/Sales/Credentials";
import type { AppContext } from "../AppContext";

type KeyFile = { text: string; keyId: string | null };

/** Resolves to null when the user cancels. A file too large to be a key is refused unread. */
export const pickKeyFile = async ({ files }: AppContext): Promise<KeyFile | null> => {
  const file = await files.pickFile();
  if (!file) return null;
  if (file.byteCount > MAX_KEY_LENGTH) throw new UserError(KEY_FAULT_MESSAGES.notAKey);
  return { text: await file.readText(), keyId: getKeyIdFromFileName(file.name) };
};
