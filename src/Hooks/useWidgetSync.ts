export const useWidgetSync = (): void => {};
