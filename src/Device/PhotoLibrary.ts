export type PhotoLibrary = {
  /** Asks for add-only access and resolves to whether it is granted. */
  requestAddPermission(): Promise<boolean>;
  saveImage(fileUri: string): Promise<void>;
};
