import { execFileSync } from "node:child_process";

const SCRIPT_PATH = require.resolve("../../../test/support/printRequestedSalesDays.ts");

/** `days` are the test day, and the newest and oldest day of the refresh. */
const CASES = [
  {
    name: "just before Pacific midnight",
    time: "2027-01-10T07:50:00Z",
    days: ["2027-01-06", "2027-01-08", "2026-12-10"],
  },
  {
    name: "just after Pacific midnight",
    time: "2027-01-10T08:10:00Z",
    days: ["2027-01-07", "2027-01-09", "2026-12-11"],
  },
  {
    name: "after daylight saving starts",
    time: "2027-03-15T07:10:00Z",
    days: ["2027-03-12", "2027-03-14", "2027-02-13"],
  },
  {
    name: "after daylight saving ends",
    time: "2027-11-08T07:50:00Z",
    days: ["2027-11-04", "2027-11-06", "2027-10-08"],
  },
];

describe.each(["Asia/Tokyo", "Pacific/Honolulu", "America/Los_Angeles"])("a phone in %s", (timeZone) => {
  let requestedDaysByCase: string[][];

  beforeAll(() => {
    const commandArguments = ["--import", "tsx", SCRIPT_PATH, ...CASES.map(({ time }) => time)];
    const output = execFileSync(process.execPath, commandArguments, { env: { ...process.env, TZ: timeZone } });
    requestedDaysByCase = JSON.parse(output.toString());
  });

  test.each(CASES)("requests the test day and then 30 Pacific days $name", (testCase) => {
    const [testDay, ...refreshDays] = requestedDaysByCase[CASES.indexOf(testCase)];

    expect([testDay, refreshDays[0], refreshDays[29]]).toEqual(testCase.days);
  });
});
