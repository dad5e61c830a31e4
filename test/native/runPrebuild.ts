import plist from "@expo/plist";
import { execFileSync } from "node:child_process";
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

const PROJECT_ROOT = path.resolve(__dirname, "../..");
const PREBUILD_INPUTS = ["app.config.ts", "package.json", "assets", "plugins"];

/** Generates the production ios/ and android/ projects in a temporary directory, with no network and no native SDK. */
export const runPrebuild = () => {
  const directory = mkdtempSync(path.join(tmpdir(), "chartcrest-prebuild-"));
  const resolvePath = (relativePath: string) => path.join(directory, relativePath);
  PREBUILD_INPUTS.forEach((input) => cpSync(path.join(PROJECT_ROOT, input), resolvePath(input), { recursive: true }));
  symlinkSync(path.join(PROJECT_ROOT, "node_modules"), resolvePath("node_modules"), "junction");

  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), "prebuild", "--no-install"], {
    cwd: directory,
    env: { ...process.env, APP_VARIANT: "production", CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    stdio: "pipe",
  });

  const readText = (relativePath: string) => readFileSync(resolvePath(relativePath), "utf8");
  return {
    resolvePath,
    readText,
    readPlist: (relativePath: string) => plist.parse(readText(relativePath)),
    hasFile: (relativePath: string) => existsSync(resolvePath(relativePath)),
    remove: () => rmSync(directory, { recursive: true }),
  };
};
