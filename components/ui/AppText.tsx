import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";
import { TEXT_VARIANTS, type TextVariant } from "@/constants/typography";
import { usePalette } from "@/hooks/usePalette";

export type TextTone = "text" | "secondaryText" | "accent" | "success" | "caution" | "danger";

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: TextTone;
  /** Replaces the color of `tone`, for text on a hue or in a phase color. */
  color?: string;
  isCentered?: boolean;
}

export function AppText({
  variant = "body",
  tone = "text",
  color,
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const palette = usePalette();
  const { style: variantStyle, maxFontScale } = TEXT_VARIANTS[variant];
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      style={[
        variantStyle,
        { color: color ?? palette[tone] },
        isCentered && { textAlign: "center" },
        style,
      ]}
      {...textProps}
    />
  );
}
