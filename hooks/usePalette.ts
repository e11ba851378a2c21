import { createContext, use } from "react";
import { StyleSheet } from "react-native";
import { type ColorScheme, PALETTES, type Palette } from "@/constants/colors";

export const ColorSchemeContext = createContext<ColorScheme>("light");

export function useActiveColorScheme(): ColorScheme {
  return use(ColorSchemeContext);
}

export function usePalette(): Palette {
  return PALETTES[useActiveColorScheme()];
}

type StyleMap = Parameters<typeof StyleSheet.create>[0];

/** Builds a style sheet per color scheme, and returns the hook that selects the active one. */
export function createStyleHook<const Styles extends StyleMap>(
  defineStyles: (palette: Palette) => Styles
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(defineStyles(PALETTES.light)),
    dark: StyleSheet.create(defineStyles(PALETTES.dark)),
  };
  return function useStyles(): Styles {
    return stylesByScheme[useActiveColorScheme()];
  };
}
