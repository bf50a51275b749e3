/** Renders the app's icons into assets/ and the fake camera's photos into dev/adapters/samples/. */
import { chromium, type Page } from "@playwright/test";
import { readFile, writeFile } from "node:fs/promises";

import { colors } from "@/lib/theme";

import { getChromiumLaunchOptions } from "./chromium";

const SAMPLES_DIRECTORY = "dev/adapters/samples";
const PHOTO_NAMES = ["coffee-machine", "fridge-shelf", "counter"];
const PHOTO_SIZE = { width: 800, height: 600 };

/** `scale` is the mark's share of the edge. Android's adaptive mask keeps only the middle 61%. */
const ICONS = [
  { name: "icon", size: 1024, scale: 0.7, background: colors.brand, check: colors.successOnBrand },
  {
    name: "adaptive-icon",
    size: 1024,
    scale: 0.5,
    background: "none",
    check: colors.successOnBrand,
  },
  { name: "splash-icon", size: 1024, scale: 0.7, background: "none", check: colors.successOnBrand },
  { name: "notification-icon", size: 96, scale: 1, background: "none", check: colors.onBrand },
];

function drawIcon({ scale, background, check }: (typeof ICONS)[number]): string {
  return `<svg viewBox="-32 -32 64 64">
    <rect x="-32" y="-32" width="64" height="64" fill="${background}" />
    <g transform="scale(${scale})" fill="none" stroke-width="6" stroke-linecap="round" stroke-linejoin="round">
      <path d="M23.6-13A27 27 0 1 0 23.6 13" stroke="${colors.onBrand}" />
      <path d="M-12 1l9 9 17-19" stroke="${check}" />
    </g>
  </svg>`;
}

async function showSvg(page: Page, svg: string, size: { width: number; height: number }) {
  await page.setViewportSize(size);
  await page.setContent(`<style>body { margin: 0 } svg { display: block }</style>${svg}`);
}

async function generateImages() {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage();

  for (const icon of ICONS) {
    await showSvg(page, drawIcon(icon), { width: icon.size, height: icon.size });
    await page.screenshot({
      path: `assets/${icon.name}.png`,
      omitBackground: icon.background === "none",
    });
  }

  // Jest replaces an imported image with a stub, so the photos are stored as base64.
  const photos: Record<string, object> = {};
  for (const name of PHOTO_NAMES) {
    await showSvg(page, await readFile(`${SAMPLES_DIRECTORY}/${name}.svg`, "utf8"), PHOTO_SIZE);
    const jpeg = await page.screenshot({ type: "jpeg", quality: 72 });
    photos[name] = { ...PHOTO_SIZE, base64: jpeg.toString("base64") };
  }
  await writeFile(`${SAMPLES_DIRECTORY}/photos.json`, `${JSON.stringify(photos, null, 2)}\n`);

  await browser.close();
}

void generateImages();
