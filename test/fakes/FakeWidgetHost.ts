import type { WidgetHost } from "../../src/Device/WidgetHost";

export const createFakeWidgetHost = (): WidgetHost => ({ isSupported: true });
