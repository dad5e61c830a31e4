import type { Clipboard } from "../../src/Device/Clipboard";

export const browserClipboard: Clipboard = {
  getText: () => navigator.clipboard.readText(),
  setText: (text) => navigator.clipboard.writeText(text),
};
