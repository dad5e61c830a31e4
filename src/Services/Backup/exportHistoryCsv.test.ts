import Papa from "papaparse";
import { createAppJson, createBackupText, createSeriesJson } from "../../../test/fakes/BackupFiles";
import { restoreText } from "../../../test/support/BackupScenario";
import { createTestContext, runUntilSettled } from "../../../test/support/TestContext";
import { exportHistoryCsv } from "./exportHistoryCsv";

const NOW = Date.parse("2027-01-10T12:00:00Z");

const createContextWithApp = async (name: string, series = [createSeriesJson([null, 8], NOW, "JP")]) => {
  const { context, fakes } = await createTestContext();
  await restoreText(context, createBackupText([createAppJson("101", { name, series })]));
  return { context, files: fakes.files };
};

test("writes UTF-8 with a byte order mark, bare numbers and an empty rank when unranked", async () => {
  const { context, files } = await createContextWithApp("こつこつ家計簿");

  await runUntilSettled(exportHistoryCsv(context, "101"));

  expect(files.sharedFiles[0].content.split("\r\n")).toEqual([
    "\uFEFFTime (UTC),App,App ID,Country code,Country,Platform,Category,List,Rank,Chart depth",
    "2027-01-10 09:00:00,こつこつ家計簿,101,JP,Japan,iPhone,Weather,Free,,100",
    "2027-01-10 12:00:00,こつこつ家計簿,101,JP,Japan,iPhone,Weather,Free,8,100",
  ]);
});

test.each([
  ["=SUM(A1)", "'=SUM(A1)"],
  ["+1 Weather", "'+1 Weather"],
  ["-5° Frost", "'-5° Frost"],
  ["@home", "'@home"],
  [" =1+1", "' =1+1"],
  ["=1+1\nWeather", "'=1+1\nWeather"],
  ['Rain, "Snow"', 'Rain, "Snow"'],
])("the name %j is the text cell %j", async (name, expectedCell) => {
  const { context, files } = await createContextWithApp(name);

  await runUntilSettled(exportHistoryCsv(context, "101"));

  expect(Papa.parse<string[]>(files.sharedFiles[0].content).data[1][1]).toBe(expectedCell);
});

test.each([
  ["Nimbus Weather", "nimbus-weather-ranks-2027-01-10.csv"],
  ["../Rain: 100% / Snow?", "rain-100-snow-ranks-2027-01-10.csv"],
  ["家計簿", "家計簿-ranks-2027-01-10.csv"],
])("the file for %j is named %s", async (name, expectedFileName) => {
  const { context, files } = await createContextWithApp(name);

  await runUntilSettled(exportHistoryCsv(context, "101"));

  expect(files.sharedFiles[0].fileUri).toBe(`file:///cache/${expectedFileName}`);
});

test("deletes the temporary file after sharing", async () => {
  const { context, files } = await createContextWithApp("Nimbus");

  await runUntilSettled(exportHistoryCsv(context, "101"));

  expect(files.temporaryFiles.size).toBe(0);
});

test("deletes the temporary file when sharing fails", async () => {
  const { context, files } = await createContextWithApp("Nimbus");
  files.shareFile = () => Promise.reject(new Error("Share sheet failed"));

  await expect(runUntilSettled(exportHistoryCsv(context, "101"))).rejects.toThrow("Share sheet failed");

  expect(files.temporaryFiles.size).toBe(0);
});

test("refuses an app without history", async () => {
  const { context } = await createContextWithApp("Nimbus", []);

  await expect(runUntilSettled(exportHistoryCsv(context, "101"))).rejects.toThrow("There is no history to export yet.");
});
