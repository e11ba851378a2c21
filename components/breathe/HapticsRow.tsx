import type { ReactNode } from "react";
import { Pressable, Switch, View } from "react-native";
import { ListRow, RowGroup } from "@/components/ui/ListRow";
import { HUES, ON_HUE } from "@/constants/colors";
import { createStyleHook, usePalette } from "@/hooks/usePalette";
import { translate } from "@/i18n/translate";

interface HapticsRowProps {
  isEnabled: boolean;
  onChange: (isEnabled: boolean) => void;
}

/** The whole row is the control, since a switch alone is smaller than a touch target. */
export function HapticsRow({ isEnabled, onChange }: HapticsRowProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <RowGroup>
      <Pressable
        aria-checked={isEnabled}
        onPress={() => onChange(!isEnabled)}
        role="switch"
        style={({ pressed }) => pressed && styles.pressed}
      >
        <ListRow
          hue="teal"
          icon="pulse"
          subtitle={translate("breathe.haptics.subtitle")}
          title={translate("breathe.haptics.title")}
          trailing={
            <View aria-hidden style={styles.indicator}>
              <Switch
                thumbColor={ON_HUE}
                trackColor={{ false: palette.secondaryText, true: HUES.teal.fill }}
                value={isEnabled}
              />
            </View>
          }
        />
      </Pressable>
    </RowGroup>
  );
}

const useStyles = createStyleHook((palette) => ({
  pressed: { backgroundColor: palette.border },
  indicator: { pointerEvents: "none" },
}));
