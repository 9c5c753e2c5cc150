// Renders assets/logo.svg to assets/images/. Run `npx tsx scripts/renderIcons.ts` after editing it.
import { readFileSync } from "node:fs";
import path from "node:path";
import { chromium } from "playwright-core";

import { findChromium, LOOPBACK_ONLY_ARGS } from "../dev/chromium";

interface Icon {
  fileName: string;
  size: number;
  /** The logo's width as a fraction of `size`. */
  logoScale: number;
  backgroundStyle?: string;
}

const ASSETS_DIRECTORY = path.join(__dirname, "../assets");
const SQUARE = "background: #2563eb";
const ROUNDED_SQUARE = `${SQUARE}; border-radius: 22.5%`;

const ICONS: Icon[] = [
  { fileName: "icon.png", size: 1024, logoScale: 0.7, backgroundStyle: SQUARE },
  // Android masks everything outside a centred circle of 66/108 of the size.
  { fileName: "adaptive-icon.png", size: 1024, logoScale: 0.45 },
  { fileName: "splash-icon.png", size: 512, logoScale: 0.7, backgroundStyle: ROUNDED_SQUARE },
  { fileName: "notification-icon.png", size: 96, logoScale: 0.94 },
  { fileName: "favicon.png", size: 48, logoScale: 0.8, backgroundStyle: ROUNDED_SQUARE },
];

async function renderIcons() {
  const logo = readFileSync(path.join(ASSETS_DIRECTORY, "logo.svg"), "utf8");
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: LOOPBACK_ONLY_ARGS,
  });
  try {
    const page = await browser.newPage();
    for (const { fileName, size, logoScale, backgroundStyle = "" } of ICONS) {
      await page.setViewportSize({ width: size, height: size });
      await page.setContent(`
        <style>
          div { position: fixed; inset: 0; display: grid; place-items: center; ${backgroundStyle} }
          svg { width: ${size * logoScale}px }
        </style>
        <div>${logo}</div>`);
      await page.screenshot({
        path: path.join(ASSETS_DIRECTORY, "images", fileName),
        omitBackground: true,
      });
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
