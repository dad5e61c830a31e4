import { getCategoryName } from "../Model/Category";
import { getCountryFlag, getShortCountryName, type CountryCode } from "../Model/Country";
import { PLATFORM_NAMES, type StorePlatform } from "../Model/Platform";
import { PLATFORM_ICONS, type IconName } from "./Icon";

/** One choice of a segmented control or a picker. */
export type Option<Value> = { value: Value; label: string; icon?: IconName };

export const getPlatformOption = (platform: StorePlatform): Option<StorePlatform> => ({
  value: platform,
  label: PLATFORM_NAMES[platform],
  icon: PLATFORM_ICONS[platform],
});

export const getCategoryOption = (categoryId: number): Option<number> => ({
  value: categoryId,
  label: getCategoryName(categoryId),
});

export const getCountryOption = (country: CountryCode): Option<CountryCode> => ({
  value: country,
  label: `${getCountryFlag(country)} ${getShortCountryName(country)}`,
});
