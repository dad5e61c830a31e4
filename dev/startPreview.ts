import { spawnSync } from "node:child_process";
import { parseArgs } from "node:util";
import { APP_STORE_URL } from "../src/Api/AppStoreClient";

const { values } = parseArgs({ options: { live: { type: "boolean" }, port: { type: "string", default: "8081" } } });

const { status } = spawnSync(
  process.execPath,
  [require.resolve("expo/bin/cli"), "start", "dev", "--web", "--port", values.port],
  {
    stdio: "inherit",
    env: {
      ...process.env,
      EXPO_OFFLINE: "1",
      EXPO_UNSTABLE_HEADLESS: "1",
      EXPO_PUBLIC_APP_STORE_URL: values.live ? APP_STORE_URL : "",
    },
  },
);
process.exitCode = status ?? 1;
