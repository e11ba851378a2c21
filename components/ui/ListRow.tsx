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
  trailing,
  isDestructive = false,
}: Omit<ListRowProps, "onPress">): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <IconTile hue={hue} icon={icon} />
      <View style={styles.texts}>
        <AppText tone={isDestructive ? "danger" : "text"} variant="bodyStrong">
          {title}
        </AppText>
        {subtitle ? (
          <AppText tone="secondaryText" variant="caption">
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
  pressed: { backgroundColor: palette.border },
}));
