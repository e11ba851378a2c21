import type { ReactNode } from "react";
import { Image, StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { RADIUS, SPACE } from "@/constants/layout";
import { useServices } from "@/hooks/useServices";
import { translate } from "@/i18n/translate";

const ICON_SIZE = 80;

export function AppIdentity(): ReactNode {
  const { appInfo } = useServices();
  return (
    <View style={styles.identity}>
      <Image aria-hidden source={require("@/assets/images/icon.png")} style={styles.icon} />
      <AppText role="heading" variant="title">
        {translate("common.appName")}
      </AppText>
      <AppText selectable tone="secondaryText" variant="smallStrong">
        {translate("more.about.version", { version: appInfo.version })}
      </AppText>
      <AppText isCentered tone="secondaryText" variant="small">
        {translate("more.about.tagline")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: "center", gap: SPACE.xs, paddingHorizontal: SPACE.xl },
  icon: { borderRadius: RADIUS.sheet, height: ICON_SIZE, marginBottom: SPACE.sm, width: ICON_SIZE },
});
