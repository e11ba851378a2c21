import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import type { ReactNode } from "react";
import { useActiveColorScheme, usePalette } from "@/hooks/usePalette";

/** Gives the navigators the palette, so that no other color shows during a transition. */
export function NavigationTheme({ children }: { children: ReactNode }): ReactNode {
  const baseTheme = useActiveColorScheme() === "dark" ? DarkTheme : DefaultTheme;
  const { accent, background, border, text } = usePalette();
  const colors = {
    ...baseTheme.colors,
    background,
    border,
    card: background,
    primary: accent,
    text,
  };
  return <ThemeProvider value={{ ...baseTheme, colors }}>{children}</ThemeProvider>;
}
