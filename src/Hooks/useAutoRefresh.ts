export const useAutoRefresh = (): void => {};
