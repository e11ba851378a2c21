import { readFileSync } from "node:fs";
import { chromium } from "@playwright/test";
import { IMAGES, type ImageSpec } from "@/dev/icons/images";
import { findChromiumPath } from "@/e2e/support/chromium";

function buildPage({ colors = {}, layers, scale }: ImageSpec): string {
  const variables = Object.entries(colors).map(([name, color]) => `--${name}: ${color};`);
  const sources = layers.map((layer) => readFileSync(`assets/source/${layer}`, "utf8"));
  return `
    <style>
      :root { ${variables.join(" ")} background: var(--canvas); }
      svg { position: fixed; inset: 0; scale: ${scale}; }
    </style>
    ${sources.join("")}`;
}

async function renderImages(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  try {
    const page = await browser.newPage();
    for (const image of IMAGES) {
      await page.setViewportSize({ width: image.sizePx, height: image.sizePx });
      await page.setContent(buildPage(image));
      await page.screenshot({ path: `assets/images/${image.fileName}`, omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

renderImages();
