export type Clipboard = {
  getText(): Promise<string>;
  setText(text: string): Promise<void>;
};
