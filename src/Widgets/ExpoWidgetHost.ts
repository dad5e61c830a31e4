import type { WidgetHost } from "../Device/WidgetHost";

/** Android's host. Metro resolves ExpoWidgetHost.ios.ts on iOS, so the Android bundle imports no SwiftUI view. */
export const createWidgetHost = (): WidgetHost => ({ isSupported: false, writeSnapshot: () => Promise.resolve() });
