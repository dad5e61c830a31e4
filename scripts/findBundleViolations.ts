const BUNDLE_BYTE_LIMIT = 7_000_000;
const ENTRY_POINT_PATH = "/index.ts";
const FORBIDDEN_PATH_PATTERN = /^\/(dev|test)\//;

/** `sourcePaths` are the `sources` of the bundle's source map, in which "/" is the project root. */
export const findBundleViolations = (bundle: { byteCount: number; sourcePaths: string[] }): string[] => {
  const { byteCount, sourcePaths } = bundle;
  const violations = sourcePaths
    .filter((sourcePath) => FORBIDDEN_PATH_PATTERN.test(sourcePath))
    .map((sourcePath) => `The bundle contains ${sourcePath}`);
  // If Metro changed the path format, the pattern would match nothing and every bundle would pass.
  if (!sourcePaths.includes(ENTRY_POINT_PATH)) violations.push(`The source map does not list ${ENTRY_POINT_PATH}`);
  if (byteCount >= BUNDLE_BYTE_LIMIT) {
    violations.push(`The bundle has ${byteCount} bytes; it must have fewer than ${BUNDLE_BYTE_LIMIT}`);
  }
  return violations;
};
