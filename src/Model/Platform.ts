export const PLATFORMS = ["iphone", "ipad", "mac"] as const;

/** A device family with charts of its own. The prefix avoids a clash with React Native's `Platform`. */
export type StorePlatform = (typeof PLATFORMS)[number];

export const PLATFORM_NAMES: Record<StorePlatform, string> = { iphone: "iPhone", ipad: "iPad", mac: "Mac" };
