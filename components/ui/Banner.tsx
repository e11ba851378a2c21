import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { RADIUS, SPACE } from "@/constants/layout";
import { usePalette } from "@/hooks/usePalette";

interface BannerProps {
  title: string;
  message?: string;
  tone?: "accent" | "success" | "caution";
  icon?: IconName;
  /** An action below the message. */
  children?: ReactNode;
  /** An icon button at the trailing edge. */
  trailing?: ReactNode;
}

const BORDER_ALPHA_HEX = "59";

export function Banner({
  title,
  message,
  tone = "accent",
  icon = "information-circle",
  children,
  trailing,
}: BannerProps): ReactNode {
  const palette = usePalette();
  const toneStyle = {
    backgroundColor: palette[`${tone}Surface`],
    borderColor: `${palette[tone]}${BORDER_ALPHA_HEX}`,
  };
  return (
    <View style={[styles.banner, toneStyle]}>
      <Icon color={palette[tone]} name={icon} size={22} />
      <View style={styles.texts}>
        <AppText variant="smallStrong">{title}</AppText>
        {message ? (
          <AppText tone="secondaryText" variant="caption">
            {message}
          </AppText>
        ) : null}
        {children}
      </View>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: "center",
    borderRadius: RADIUS.card,
    borderWidth: 1,
    flexDirection: "row",
    gap: SPACE.md,
    padding: SPACE.md,
  },
  texts: { flex: 1, gap: 2 },
  trailing: { margin: -SPACE.sm },
});
