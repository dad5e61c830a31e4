import { getStringAsync, setStringAsync } from "expo-clipboard";
import type { Clipboard } from "../Clipboard";

export const clipboard: Clipboard = {
  getText: () => getStringAsync(),
  setText: async (text) => void (await setStringAsync(text)),
};
