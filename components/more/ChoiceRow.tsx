import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import type { IconName } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import type { Hue } from "@/constants/colors";
import { SPACE } from "@/constants/layout";

type ChoiceRowProps<Value extends string> = ComponentProps<typeof SegmentedControl<Value>> & {
  icon: IconName;
  hue: Hue;
};

/** A setting with its choices beside it, or below it where the row is narrow or the text large. */
export function ChoiceRow<Value extends string>({
  icon,
  hue,
  ...controlProps
}: ChoiceRowProps<Value>): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.heading}>
        <IconTile hue={hue} icon={icon} />
        <AppText aria-hidden style={styles.label} variant="bodyStrong">
          {controlProps.label}
        </AppText>
      </View>
      <View style={styles.control}>
        <SegmentedControl {...controlProps} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: "center",
    flexDirection: "row",
    flexWrap: "wrap",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  heading: {
    alignItems: "center",
    flexDirection: "row",
    gap: SPACE.md,
    // Wider than every label at normal size, so that the controls of all rows align.
    minWidth: 124,
  },
  label: { flexShrink: 1 },
  control: { flexBasis: 194, flexGrow: 1 },
});
