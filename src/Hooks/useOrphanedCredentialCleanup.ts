export const useOrphanedCredentialCleanup = (): void => {};
