import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";
import { findBundleViolations } from "./findBundleViolations";

const OUTPUT_DIRECTORY = "dist";
const PLATFORMS = ["ios", "android"];

/** The Hermes compiler has no Linux binary for Arm. */
const hasHermesCompiler = !(process.platform === "linux" && process.arch === "arm64");

const exportBundles = () =>
  execFileSync(
    process.execPath,
    [
      require.resolve("expo/bin/cli"),
      "export",
      ...PLATFORMS.flatMap((platform) => ["--platform", platform]),
      ...["--output-dir", OUTPUT_DIRECTORY, "--source-maps"],
      ...(hasHermesCompiler ? [] : ["--no-bytecode"]),
    ],
    { stdio: "inherit", env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" } },
  );

const readBundle = (platform: string) => {
  const directory = path.join(OUTPUT_DIRECTORY, "_expo/static/js", platform);
  const fileName = readdirSync(directory).find((name) => !name.endsWith(".map"));
  if (fileName === undefined) throw new Error(`Directory ${directory} contains no bundle`);
  const bundlePath = path.join(directory, fileName);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8")) as { sources: string[] };
  return { byteCount: statSync(bundlePath).size, sourcePaths: sources };
};

exportBundles();
for (const platform of PLATFORMS) {
  const bundle = readBundle(platform);
  const format = hasHermesCompiler ? "Hermes bytecode" : "JavaScript";
  console.log(
    `${platform}: ${(bundle.byteCount / 1e6).toFixed(2)} MB of ${format}, ${bundle.sourcePaths.length} modules`,
  );
  for (const violation of findBundleViolations(bundle)) {
    console.error(`${platform}: ${violation}`);
    process.exitCode = 1;
  }
}
