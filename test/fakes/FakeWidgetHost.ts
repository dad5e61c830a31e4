import type { WidgetHost } from "../../src/Device/WidgetHost";
import type { WidgetSnapshot } from "../../src/Model/WidgetSnapshot";

export const createFakeWidgetHost = () => {
  const widgetHost: WidgetHost & { snapshot: WidgetSnapshot | null; writeCount: number } = {
    isSupported: true,
    snapshot: null,
    writeCount: 0,
    writeSnapshot: async (snapshot) => {
      widgetHost.snapshot = snapshot;
      widgetHost.writeCount += 1;
    },
  };
  return widgetHost;
};
