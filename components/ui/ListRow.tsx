import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Icon, type IconName } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import type { Hue } from "@/constants/colors";
import { SPACE } from "@/constants/layout";
import { createStyleHook, usePalette } from "@/hooks/usePalette";

export interface ListRowProps {
  icon: IconName;
  hue: Hue;
  title: string;
  subtitle?: string;
  /** A figure beside the title. The subtitle then keeps to one line. */
  value?: string;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDestructive?: boolean;
}

/** A card that holds rows, which bring their own padding. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return <Card style={styles.group}>{children}</Card>;
}

export function ListRow({ onPress, trailing, ...contentProps }: ListRowProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  if (!onPress) {
    return <ListRowContent {...contentProps} trailing={trailing} />;
  }
  const chevron = <Icon color={palette.secondaryText} name="chevron-forward" size={18} />;
  return (
    <Pressable onPress={onPress} role="button" style={({ pressed }) => pressed && styles.pressed}>
      <ListRowContent {...contentProps} trailing={trailing ?? chevron} />
    </Pressable>
  );
}

function ListRowContent({
  icon,
  hue,
  title,
  subtitle,
  value,
  trailing,
  isDestructive = false,
}: Omit<ListRowProps, "onPress">): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <IconTile hue={hue} icon={icon} />
      <View style={styles.texts}>
        <View style={Boolean(value) && styles.titleRow}>
          <AppText tone={isDestructive ? "danger" : "text"} variant="bodyStrong">
            {title}
          </AppText>
          {value ? <AppText variant="numeralSmall">{value}</AppText> : null}
        </View>
        {subtitle ? (
          <AppText numberOfLines={value ? 1 : undefined} tone="secondaryText" variant="caption">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  group: { overflow: "hidden", paddingHorizontal: 0, paddingVertical: SPACE.xs },
  row: {
    alignItems: "center",
    flexDirection: "row",
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  texts: { flex: 1 },
  titleRow: {
    columnGap: SPACE.sm,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
  },
  pressed: { backgroundColor: palette.border },
}));
