import deburr from "lodash/deburr";
import sortBy from "lodash/sortBy";
import uniq from "lodash/uniq";
import * as z from "zod";
import { formatCount } from "./Format";
import storefrontNames from "./storefrontNames.json";

/** An upper-case ISO 3166-1 alpha-2 code. */
export type CountryCode = string;

export const MAX_TRACKED_COUNTRIES = 10;

const STOREFRONT_NAMES = new Map(Object.entries(storefrontNames));

/** Everyday names that differ from Apple's. The first is displayed where space is short. */
const COUNTRY_ALIASES: Partial<Record<CountryCode, string[]>> = {
  AE: ["UAE", "United Arab Emirates"],
  CD: ["DR Congo"],
  CI: ["Ivory Coast"],
  CN: ["China"],
  CZ: ["Czechia"],
  FM: ["Micronesia"],
  GB: ["UK", "Great Britain", "England"],
  KR: ["South Korea"],
  LA: ["Laos"],
  NL: ["Netherlands", "Holland"],
  TR: ["Türkiye", "Turkey"],
  US: ["US", "USA", "America"],
};

/** The 40 countries of a default scan, largest market first. */
export const TOP_COUNTRIES: readonly CountryCode[] =
  "US CN JP GB DE FR CA AU KR IT ES BR MX IN TW NL SE CH RU TR SA HK TH ID VN PL NO DK BE AT SG AE NZ IE FI PT IL ZA MY PH".split(
    " ",
  );

/** All 175 storefronts: the top countries, then the others by code. */
export const ALL_COUNTRIES: readonly CountryCode[] = uniq([...TOP_COUNTRIES, ...STOREFRONT_NAMES.keys()]);

export const isStorefront = (code: string): boolean => STOREFRONT_NAMES.has(code);

export const countrySchema = z.string().refine(isStorefront, "Not an App Store country code");

export const getCountryName = (code: CountryCode): string => STOREFRONT_NAMES.get(code) ?? code;

export const getShortCountryName = (code: CountryCode): string => COUNTRY_ALIASES[code]?.[0] ?? getCountryName(code);

const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - "A".charCodeAt(0);

export const getCountryFlag = (code: CountryCode): string =>
  String.fromCodePoint(...[...code].map((letter) => letter.charCodeAt(0) + REGIONAL_INDICATOR_OFFSET));

export const joinCountryNames = (countries: readonly CountryCode[]): string => countries.map(getCountryName).join(", ");

export const formatCountryCount = (count: number): string => formatCount(count, "country", "countries");

const normalizeName = (name: string): string => deburr(name).replace(/’/g, "'").trim().toLowerCase();

/** Countries whose code, name or alias matches `query`: exact matches, then prefixes, then the rest, each by name. */
export const searchCountries = (query: string): CountryCode[] => {
  const term = normalizeName(query);
  const matches = ALL_COUNTRIES.flatMap((code) => {
    const names = [getCountryName(code), ...(COUNTRY_ALIASES[code] ?? [])].map(normalizeName);
    const matchOrder = [
      code.toLowerCase() === term || names.includes(term),
      names.some((name) => name.startsWith(term)),
      names.some((name) => name.includes(term)),
    ].indexOf(true);
    return matchOrder === -1 ? [] : [{ code, matchOrder, name: names[0] }];
  });
  return sortBy(matches, ["matchOrder", "name"]).map((match) => match.code);
};
