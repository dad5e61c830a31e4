export type WidgetHost = {
  isSupported: boolean;
};
