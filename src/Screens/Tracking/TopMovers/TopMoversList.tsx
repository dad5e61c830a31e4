import type { StorePlatform } from "../../../Model/Platform";

/** `platform` is the Tracking tab's filter; null is all platforms. */
export const TopMoversList = (_props: { platform: StorePlatform | null }) => null;
