// Projects Natural Earth's public-domain land shapes once, so the app ships one path and no geography library.
import { writeFileSync } from "node:fs";
import { geoArea, geoCentroid, geoNaturalEarth1, geoPath } from "d3-geo";
import type { MultiPolygon, Polygon } from "geojson";
import maxBy from "lodash/maxBy";
import { feature } from "topojson-client";
import type { GeometryCollection, Topology } from "topojson-specification";
import countryAtlas from "world-atlas/countries-50m.json";
import landAtlas from "world-atlas/land-110m.json";
import { ALL_COUNTRIES, getCountryName } from "../src/Model/Country";

const OUTPUT_PATH = "src/Screens/AppDetail/worldMap.json";
const WIDTH = 1000;
const HEIGHT = 440;
const MARGIN = 16;
const ANTARCTIC_LATITUDE = -60;

/** The countries that Natural Earth names differently from Apple. */
const ATLAS_NAMES: Partial<Record<string, string>> = {
  AE: "United Arab Emirates",
  AG: "Antigua and Barb.",
  BA: "Bosnia and Herz.",
  BN: "Brunei",
  CD: "Dem. Rep. Congo",
  CG: "Congo",
  CN: "China",
  CV: "Cabo Verde",
  CZ: "Czechia",
  DO: "Dominican Rep.",
  FM: "Micronesia",
  KR: "South Korea",
  KY: "Cayman Is.",
  LA: "Laos",
  LC: "Saint Lucia",
  MK: "Macedonia",
  SB: "Solomon Is.",
  ST: "São Tomé and Principe",
  SZ: "eSwatini",
  TC: "Turks and Caicos Is.",
  TR: "Turkey",
  US: "United States of America",
  VC: "St. Vin. and Gren.",
  VG: "British Virgin Is.",
};

const readFeatures = (atlas: unknown, objectName: string) => {
  const topology = atlas as Topology;
  return feature(topology, topology.objects[objectName] as GeometryCollection<{ name?: string }>).features;
};

const listPolygons = (geometry: unknown): Polygon[] => {
  const shape = geometry as Polygon | MultiPolygon;
  return shape.type === "Polygon"
    ? [shape]
    : shape.coordinates.map((coordinates) => ({ type: "Polygon", coordinates }));
};

const land: MultiPolygon = {
  type: "MultiPolygon",
  coordinates: readFeatures(landAtlas, "land")
    .flatMap(({ geometry }) => listPolygons(geometry))
    .filter((polygon) => geoCentroid(polygon)[1] > ANTARCTIC_LATITUDE)
    .map((polygon) => polygon.coordinates),
};

// The rotation moves the map's edge to the Bering Strait, which keeps Siberia and Fiji whole.
const projection = geoNaturalEarth1()
  .rotate([-11, 0])
  .fitExtent(
    [
      [0, MARGIN / 2],
      [WIDTH - MARGIN, HEIGHT - MARGIN / 2],
    ],
    land,
  );

const countryFeatures = readFeatures(countryAtlas, "countries");

// The largest polygon, so that overseas territories do not pull a marker into the sea.
const projectCountry = (country: string): number[] => {
  const atlasName = ATLAS_NAMES[country] ?? getCountryName(country);
  const countryFeature = countryFeatures.find(({ properties }) => properties.name === atlasName);
  const mainland = countryFeature && maxBy(listPolygons(countryFeature.geometry), geoArea);
  const point = mainland && projection(geoCentroid(mainland));
  if (!point) throw new Error(`The atlas has no shape named "${atlasName}" for country ${country}`);
  return point.map(Math.round);
};

const worldMap = {
  width: WIDTH,
  height: HEIGHT,
  landPath: geoPath(projection).digits(0)(land),
  countryPoints: Object.fromEntries(ALL_COUNTRIES.map((country) => [country, projectCountry(country)])),
};

writeFileSync(OUTPUT_PATH, `${JSON.stringify(worldMap)}\n`);
