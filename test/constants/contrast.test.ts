import { CHIP_TINT_OPACITY, HUES, ON_HUE, PALETTES } from "@/constants/colors";

const AA_RATIO = 4.5;

const parseHex = (hex) =>
  [1, 3, 5].map((start) => Number.parseInt(hex.slice(start, start + 2), 16));

function computeLuminance(channels) {
  const [red, green, blue] = channels.map((channel) => {
    const ratio = channel / 255;
    return ratio <= 0.040_45 ? ratio / 12.92 : ((ratio + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(foreground, background) {
  const luminances = [foreground, background].map((color) => computeLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

function blendColors(top, bottom, opacity) {
  return top.map((channel, index) => channel * opacity + bottom[index] * (1 - opacity));
}

function listNamesBelowAa(colors, getBackground) {
  return Object.entries(colors)
    .filter(([, hex]) => computeContrast(parseHex(hex), getBackground(parseHex(hex))) < AA_RATIO)
    .map(([name]) => name);
}

test("black on white has the maximum contrast of 21", () => {
  expect(computeContrast([0, 0, 0], [255, 255, 255])).toBeCloseTo(21);
});

test("every hue contrasts with the text on it", () => {
  const fills = Object.fromEntries(Object.entries(HUES).map(([name, { fill }]) => [name, fill]));
  expect(listNamesBelowAa(fills, () => parseHex(ON_HUE))).toEqual([]);
});

describe.each(Object.entries(PALETTES))("%s palette", (_scheme, palette) => {
  const { text, secondaryText, accent, success, caution, danger, phases } = palette;
  const textColors = { text, secondaryText, accent, success, caution, danger, ...phases };

  test.each(["background", "card", "raised"])("every text color is AA on %s", (surface) => {
    expect(listNamesBelowAa(textColors, () => parseHex(palette[surface]))).toEqual([]);
  });

  test.each(["accent", "success", "caution"])("banner text is AA on the %s surface", (tone) => {
    const bannerColors = { text, secondaryText, accent, [tone]: palette[tone] };
    expect(listNamesBelowAa(bannerColors, () => parseHex(palette[`${tone}Surface`]))).toEqual([]);
  });

  test("every text color is AA on its own chip tint", () => {
    const getTint = (color) => blendColors(color, parseHex(palette.background), CHIP_TINT_OPACITY);
    expect(listNamesBelowAa(textColors, getTint)).toEqual([]);
  });

  test("text on the accent color is AA", () => {
    expect(listNamesBelowAa({ accent }, () => parseHex(palette.onAccent))).toEqual([]);
  });
});
