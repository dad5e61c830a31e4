import { chromium } from "@playwright/test";
import { THEMES } from "../src/Theme/Theme";
import { findChromium } from "./findChromium";

const LINE_PATH = "M184 724 364 512 484 620 684 292 840 500";

/** The line that rises to a crest, centred in a 1024-unit square and scaled about that centre. */
const drawCrest = (color: string, { scale = 1, areaOpacity = 0.4 } = {}): string => `
  <linearGradient id="area" x2="0" y2="1">
    <stop stop-color="${color}" stop-opacity="${areaOpacity}" /><stop offset="1" stop-color="${color}" stop-opacity="0" />
  </linearGradient>
  <g transform="translate(512 512) scale(${scale}) translate(-512 -512)">
    <path d="${LINE_PATH}V840H184Z" fill="url(#area)" />
    <path d="${LINE_PATH}" fill="none" stroke="${color}" stroke-width="72" stroke-linecap="round"
      stroke-linejoin="round" />
  </g>`;

const drawBackground = (cornerRadius = 0): string => `
  <linearGradient id="background" x2="0" y2="1">
    <stop stop-color="#4E5EEA" /><stop offset="1" stop-color="${THEMES.light.primary}" />
  </linearGradient>
  <rect width="1024" height="1024" rx="${cornerRadius}" fill="url(#background)" />`;

const ICONS = [
  { fileName: "icon.png", pixelSize: 1024, content: drawBackground() + drawCrest("white") },
  // iOS draws its own dark background behind a transparent icon.
  { fileName: "icon-dark.png", pixelSize: 1024, content: drawCrest(THEMES.dark.primary) },
  // Android masks everything outside the central 61%.
  { fileName: "adaptive-icon.png", pixelSize: 1024, content: drawCrest("white", { scale: 0.62 }) },
  { fileName: "monochrome-icon.png", pixelSize: 1024, content: drawCrest("white", { scale: 0.62, areaOpacity: 0 }) },
  { fileName: "notification-icon.png", pixelSize: 96, content: drawCrest("white", { scale: 1.25, areaOpacity: 0 }) },
  { fileName: "splash-icon.png", pixelSize: 512, content: drawBackground(230) + drawCrest("white") },
];

const generateIcons = async () => {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const { fileName, pixelSize, content } of ICONS) {
    await page.setViewportSize({ width: pixelSize, height: pixelSize });
    await page.setContent(`<svg viewBox="0 0 1024 1024" style="position: fixed; inset: 0">${content}</svg>`);
    await page.screenshot({ path: `assets/${fileName}`, omitBackground: true });
  }
  await browser.close();
};

void generateIcons();
