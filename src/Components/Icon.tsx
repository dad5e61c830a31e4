import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ComponentProps } from "react";
import type { StorePlatform } from "../Model/Platform";
import type { ThemeColors } from "../Theme/Theme";
import { useTheme } from "../Theme/ThemeContext";

export type IconName = ComponentProps<typeof MaterialCommunityIcons>["name"];

export const PLATFORM_ICONS: Record<StorePlatform, IconName> = { iphone: "cellphone", ipad: "tablet", mac: "laptop" };

type IconProps = { name: IconName; size?: number; color?: keyof ThemeColors };

/** Decorative: the enclosing control carries the accessibility label. */
export const Icon = ({ name, size = 22, color = "text" }: IconProps) => (
  <MaterialCommunityIcons name={name} size={size} color={useTheme()[color]} aria-hidden />
);
