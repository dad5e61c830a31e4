import fc from "fast-check";
import set from "lodash/set";
import { VERSION_1_TEXT } from "../../../test/support/BackupScenario";
import { UserError } from "../Errors";
import { parseBackup } from "./parseBackup";

const PARAMETERS = { seed: 7, numRuns: 300 };

const replaceValue = (path: string | string[], value: unknown): string =>
  JSON.stringify(set(JSON.parse(VERSION_1_TEXT), path, value));

const listPaths = (value: unknown): string[][] =>
  typeof value === "object" && value !== null
    ? Object.entries(value).flatMap(([key, child]) => [[key], ...listPaths(child).map((path) => [key, ...path])])
    : [];

test("a byte order mark and Windows line ends make no difference", () => {
  expect(parseBackup(`\uFEFF${VERSION_1_TEXT.replaceAll("\n", "\r\n")}`)).toEqual(parseBackup(VERSION_1_TEXT));
});

test("a file that lacks a setting is valid", () => {
  expect(parseBackup(replaceValue("settings", { appearance: "dark" })).settings).toEqual({ appearance: "dark" });
});

test("an empty file is named as empty", () => {
  expect(() => parseBackup("")).toThrow("This file is empty");
});

test.each(["Time,App,Rank\n2027-01-10,Nimbus,8", "null", "[]", '{"version":1,"activities":[]}', '{"name":"cut'])(
  "%j is not a backup",
  (text) => {
    expect(() => parseBackup(text)).toThrow("isn't a Chartcrest backup");
  },
);

test("a newer version is named as such, whatever else it holds", () => {
  expect(() => parseBackup('{"format":"chartcrest-backup","version":2,"tables":{}}')).toThrow("newer version");
});

test.each([
  ["version", "1", "version"],
  ["createdAt", 1799409600, "createdAt"],
  ["apps[0].id", "id101", "apps[0].id"],
  ["apps[0].series[0].chart", "mac|JP|6015|paid", "apps[0].series[0].chart"],
  ["apps[0].series[0].snapshots[0].ranks[1]", 201, "apps[0].series[0].snapshots[0].ranks"],
  ["apps[0].series[0].snapshots[0].timeDeltas[1]", -1, "apps[0].series[0].snapshots[0].timeDeltas"],
  ["apps[0].series[0].snapshots[0].timeDeltas[1]", 1e20, "apps[0].series[0].snapshots[0].timeDeltas"],
  ["apps[0].series[0].snapshots[0].timeDeltas[0]", 1799323200, "apps[0].series[0].snapshots[0].timeDeltas"],
  ["apps[0].series[0].snapshots[0].ranks", [8], "apps[0].series[0].snapshots[0]"],
  ["apps[0].series[0].alerts[0].delivery", "pending", "apps[0].series[0].alerts[0].delivery"],
  ["apps[0].tracking.countries", [], "apps[0].tracking.countries"],
  ["apps[0].tracking.competitors[0].appId", "999", "apps"],
  ["apps[0].tracking.competitors[0].appId", "1000000101", "apps"],
  ["apps[0].tracking.competitors[1]", { appId: "1000000102", position: 1 }, "apps"],
  ["apps[0].id", "1000000102", "apps"],
])("%s = %j is reported as damage at its path", (path, value, expectedPath) => {
  expect(() => parseBackup(replaceValue(path, value))).toThrow(`This backup is damaged: “${expectedPath}”`);
});

test("a file cut anywhere after its format name is named as cut off", () => {
  const text = JSON.stringify(JSON.parse(VERSION_1_TEXT));
  fc.assert(
    fc.property(fc.integer({ min: '{"format":"chartcrest-backup"'.length, max: text.length - 1 }), (length) => {
      expect(() => parseBackup(text.slice(0, length))).toThrow("This backup is cut off");
    }),
    PARAMETERS,
  );
});

test("any other text throws a UserError", () => {
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: "binary" }), fc.json()), (text) => {
      expect(() => parseBackup(text)).toThrow(UserError);
    }),
    PARAMETERS,
  );
});

test("any value in any field either parses or throws a UserError", () => {
  const path = fc.constantFrom(...listPaths(JSON.parse(VERSION_1_TEXT)));
  fc.assert(
    fc.property(path, fc.option(fc.jsonValue(), { nil: undefined }), (valuePath, value) => {
      try {
        parseBackup(replaceValue(valuePath, value));
      } catch (error) {
        expect(error).toBeInstanceOf(UserError);
      }
    }),
    { ...PARAMETERS, numRuns: 2000 },
  );
});
