import { router } from "expo-router";
import type { ReactNode } from "react";
import { SettingsGroup } from "@/components/more/SettingsGroup";
import { ListRow } from "@/components/ui/ListRow";
import { translate } from "@/i18n/translate";

export function AboutGroup(): ReactNode {
  return (
    <SettingsGroup title={translate("more.sections.about")}>
      <ListRow
        hue="orange"
        icon="mail"
        onPress={() => router.navigate("/about")}
        subtitle={translate("more.about.subtitle")}
        title={translate("more.about.title")}
      />
      <ListRow
        hue="amber"
        icon="information-circle"
        onPress={() => router.navigate("/disclaimer")}
        subtitle={translate("more.disclaimer.subtitle")}
        title={translate("more.disclaimer.title")}
      />
      <ListRow
        hue="slate"
        icon="lock-closed"
        onPress={() => router.navigate("/privacy")}
        subtitle={translate("more.privacy.subtitle")}
        title={translate("more.privacy.title")}
      />
    </SettingsGroup>
  );
}
