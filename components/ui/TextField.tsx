import { type ComponentProps, type ReactNode, useState } from "react";
import { TextInput, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { CharacterCounter } from "@/components/ui/CharacterCounter";
import { RADIUS, SPACE } from "@/constants/layout";
import { TEXT_VARIANTS } from "@/constants/typography";
import { createStyleHook, usePalette } from "@/hooks/usePalette";

interface TextFieldProps
  extends Omit<ComponentProps<typeof TextInput>, "onBlur" | "onFocus" | "value"> {
  label: string;
  value: string;
  errorMessage?: string | null;
  /** For a field that grows until its label scrolls away, and shows its counter elsewhere. */
  isCounterHidden?: boolean;
}

export function TextField({
  label,
  value,
  errorMessage,
  isCounterHidden = false,
  maxLength,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText aria-hidden style={styles.label} tone="secondaryText" variant="label">
          {label}
        </AppText>
        {maxLength === undefined || isCounterHidden ? null : (
          <CharacterCounter length={value.length} maxLength={maxLength} />
        )}
      </View>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={TEXT_VARIANTS.body.maxFontScale}
        maxLength={maxLength}
        onBlur={() => setIsFocused(false)}
        onFocus={() => setIsFocused(true)}
        placeholderTextColor={palette.secondaryText}
        style={[
          styles.input,
          isFocused && styles.focused,
          Boolean(errorMessage) && styles.invalid,
          style,
        ]}
        value={value}
        {...inputProps}
      />
      {errorMessage ? (
        <AppText role="alert" tone="danger" variant="caption">
          {errorMessage}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  field: { gap: SPACE.sm },
  labelRow: { flexDirection: "row", gap: SPACE.sm },
  label: { flex: 1 },
  input: {
    backgroundColor: palette.card,
    borderColor: palette.border,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    color: palette.text,
    fontFamily: TEXT_VARIANTS.body.style.fontFamily,
    fontSize: TEXT_VARIANTS.body.style.fontSize,
    minHeight: 52,
    outlineStyle: "solid",
    outlineWidth: 0,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  focused: { borderColor: palette.accent, outlineColor: palette.accent, outlineWidth: 1 },
  invalid: { borderColor: palette.danger, outlineColor: palette.danger },
}));
