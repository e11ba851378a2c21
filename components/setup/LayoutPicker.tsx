import type { ReactNode } from "react";
import { View } from "react-native";
import { LayoutThumbnail } from "@/components/setup/LayoutThumbnail";
import { AppText } from "@/components/ui/AppText";
import { PressableCard } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Section } from "@/components/ui/Section";
import { SPACE } from "@/constants/layout";
import { createStyleHook, usePalette } from "@/hooks/usePalette";
import { translate } from "@/i18n/translate";
import { LIVE_LAYOUTS, type LiveLayout } from "@/types/flight";

interface LayoutPickerProps {
  selectedLayout: LiveLayout;
  onChange: (layout: LiveLayout) => void;
}

export function LayoutPicker({ selectedLayout, onChange }: LayoutPickerProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const title = translate("setup.layout.title");
  return (
    <Section title={title} titleVariant="label">
      <View aria-label={title} role="radiogroup" style={styles.options}>
        {LIVE_LAYOUTS.map((layout) => {
          const isSelected = layout === selectedLayout;
          const color = isSelected ? palette.accent : palette.secondaryText;
          return (
            <PressableCard
              aria-checked={isSelected}
              key={layout}
              onPress={() => onChange(layout)}
              role="radio"
              style={[styles.option, isSelected && styles.selected]}
            >
              <View style={styles.thumbnailRow}>
                <LayoutThumbnail color={color} layout={layout} />
                <Icon
                  color={color}
                  name={isSelected ? "checkmark-circle" : "ellipse-outline"}
                  size={24}
                />
              </View>
              <AppText maxFontSizeMultiplier={1.5} variant="bodyStrong">
                {translate(`common.layouts.${layout}`)}
              </AppText>
              <AppText maxFontSizeMultiplier={1.5} tone="secondaryText" variant="caption">
                {translate(`setup.layout.${layout}`)}
              </AppText>
            </PressableCard>
          );
        })}
      </View>
    </Section>
  );
}

const useStyles = createStyleHook((palette) => ({
  options: { flexDirection: "row", gap: SPACE.md },
  option: { borderWidth: 2, flex: 1, padding: SPACE.md },
  selected: { backgroundColor: palette.accentSurface, borderColor: palette.accent },
  thumbnailRow: { flexDirection: "row", justifyContent: "space-between", marginBottom: SPACE.sm },
}));
