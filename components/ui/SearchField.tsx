import { type ReactNode, useState } from "react";
import { TextInput, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { RADIUS, SPACE } from "@/constants/layout";
import { TEXT_VARIANTS } from "@/constants/typography";
import { createStyleHook, usePalette } from "@/hooks/usePalette";
import { translate } from "@/i18n/translate";

interface SearchFieldProps {
  /** The placeholder, and the name for screen readers. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, isFocused && styles.focused]}>
      <View style={styles.icon}>
        <Icon color={palette.secondaryText} name="search" />
      </View>
      <TextInput
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        maxFontSizeMultiplier={TEXT_VARIANTS.body.maxFontScale}
        onBlur={() => setIsFocused(false)}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        placeholder={label}
        placeholderTextColor={palette.secondaryText}
        returnKeyType="search"
        role="searchbox"
        style={styles.input}
        value={value}
      />
      {value ? (
        <IconButton
          color={palette.secondaryText}
          icon="close-circle"
          label={translate("common.clearSearch")}
          onPress={() => onChangeText("")}
        />
      ) : null}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  field: {
    alignItems: "center",
    backgroundColor: palette.card,
    borderColor: palette.border,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    flexDirection: "row",
  },
  focused: { borderColor: palette.accent },
  icon: { left: SPACE.md, pointerEvents: "none", position: "absolute" },
  input: {
    color: palette.text,
    flex: 1,
    fontFamily: TEXT_VARIANTS.body.style.fontFamily,
    fontSize: TEXT_VARIANTS.body.style.fontSize,
    minHeight: 46,
    minWidth: 0,
    outlineStyle: "solid",
    outlineWidth: 0,
    paddingLeft: 42,
    paddingVertical: SPACE.sm,
  },
}));
