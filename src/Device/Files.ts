export type PickedFile = { name: string; byteCount: number; readText(): Promise<string> };

export type Files = {
  /** Shows the system file picker. Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Writes `text` as UTF-8 to the cache directory and resolves to the file's URI. */
  writeTemporaryFile(fileName: string, text: string): Promise<string>;
  /** Shows the system share sheet and resolves when it closes. */
  shareFile(fileUri: string, mimeType: string): Promise<void>;
  deleteTemporaryFile(fileUri: string): Promise<void>;
};
