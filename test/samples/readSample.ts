import { readFileSync } from "node:fs";
import { join } from "node:path";

/** Reads a captured Apple response from the directory that APPLE_SAMPLES_DIR names. */
export const readSample = (...pathSegments: string[]): Buffer => {
  const samplesDirectory = process.env.APPLE_SAMPLES_DIR;
  if (!samplesDirectory) throw new Error("APPLE_SAMPLES_DIR must name the directory of captured responses");
  return readFileSync(join(samplesDirectory, ...pathSegments));
};
