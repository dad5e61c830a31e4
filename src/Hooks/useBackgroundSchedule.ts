export const useBackgroundSchedule = (): void => {};
