import type { Page } from "@playwright/test";
import { TEXT_VARIANTS } from "@/constants/typography";

const SYSTEM_FONT_SCALE = 2;

/** Runs in the page. Returns CSS that scales each text element by the cap of its variant. */
function buildScaleRules({ variants, systemScale }) {
  const textElements = [...document.querySelectorAll<HTMLElement>("[dir=auto]")];
  return textElements.map((element, index) => {
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
    if (!fontFamily.includes("Inter")) {
      return "";
    }
    const variant = variants.find(
      ({ style }) => fontFamily.includes(style.fontFamily) && fontSize === `${style.fontSize}px`
    );
    const scale = Math.min(systemScale, variant?.maxFontScale ?? 1);
    // Text that is sized from its layout must stay free to follow it.
    if (scale === 1) {
      return "";
    }
    element.dataset.textIndex = String(index);
    const scaledLineHeight =
      lineHeight === "normal" ? lineHeight : `calc(${lineHeight} * ${scale})`;
    return `[data-text-index="${index}"] {
      font-size: calc(${fontSize} * ${scale}) !important;
      line-height: ${scaledLineHeight} !important;
    }`;
  });
}

/**
 * Approximates the system's 200% font scale, which react-native-web lacks, while `action` runs.
 * `useWindowDimensions().fontScale` stays 1, and a per-element cap is not applied.
 */
export async function withLargeText(page: Page, action: () => Promise<void>) {
  const rules = await page.evaluate(buildScaleRules, {
    variants: Object.values(TEXT_VARIANTS),
    systemScale: SYSTEM_FONT_SCALE,
  });
  const styleTag = await page.addStyleTag({ content: rules.join("\n") });
  await action();
  await styleTag.evaluate((element: HTMLElement) => element.remove());
}
