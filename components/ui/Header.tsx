import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import type { IconName } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { CONTENT_COLUMN, SPACE } from "@/constants/layout";
import { translate } from "@/i18n/translate";

/** Goes back, or to Home when a deep link opened the screen with nothing beneath it. */
export function leaveScreen(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace("/");
  }
}

export function TabHeader({ title }: { title: string }): ReactNode {
  return (
    <AppText role="heading" style={styles.tabTitle} variant="screenTitle">
      {title}
    </AppText>
  );
}

interface StackHeaderProps {
  title: string;
  subtitle?: ReactNode;
  /** Controls at the trailing edge. */
  children?: ReactNode;
  backIcon?: IconName;
  backLabel?: string;
  onBack?: () => void;
}

export function StackHeader({
  title,
  subtitle,
  children,
  backIcon = "chevron-back",
  backLabel = translate("common.back"),
  onBack = leaveScreen,
}: StackHeaderProps): ReactNode {
  return (
    <View style={styles.stackHeader}>
      <IconButton icon={backIcon} label={backLabel} onPress={onBack} />
      <View style={styles.titles}>
        <AppText numberOfLines={2} role="heading" variant="button">
          {title}
        </AppText>
        {typeof subtitle === "string" ? (
          <AppText numberOfLines={2} tone="secondaryText" variant="caption">
            {subtitle}
          </AppText>
        ) : (
          subtitle
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tabTitle: { ...CONTENT_COLUMN, paddingBottom: SPACE.md, paddingTop: SPACE.md },
  stackHeader: {
    ...CONTENT_COLUMN,
    alignItems: "center",
    flexDirection: "row",
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.sm,
  },
  titles: { flex: 1, gap: 1, paddingHorizontal: SPACE.xs },
});
