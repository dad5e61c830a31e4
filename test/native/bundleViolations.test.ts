import { findBundleViolations } from "../../scripts/findBundleViolations";

test("accepts a library's own dev and test directories", () => {
  const sourcePaths = ["/index.ts", "/node_modules/expo/src/dev/tools.ts", "/node_modules/zod/test/index.js"];

  expect(findBundleViolations({ byteCount: 6_999_999, sourcePaths })).toEqual([]);
});

test.each(["/dev/index.tsx", "/test/fakes/FakeHttp.ts"])("rejects a bundle that contains %s", (sourcePath) => {
  expect(findBundleViolations({ byteCount: 1, sourcePaths: ["/index.ts", sourcePath] })).toEqual([
    `The bundle contains ${sourcePath}`,
  ]);
});

test("rejects a bundle of 7 MB", () => {
  expect(findBundleViolations({ byteCount: 7_000_000, sourcePaths: ["/index.ts"] })).toEqual([
    "The bundle has 7000000 bytes; it must have fewer than 7000000",
  ]);
});

test("rejects a source map with another path format", () => {
  expect(findBundleViolations({ byteCount: 1, sourcePaths: ["index.ts", "dev/index.tsx"] })).toEqual([
    "The source map does not list /index.ts",
  ]);
});
