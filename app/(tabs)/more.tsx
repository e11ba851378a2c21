import type { ReactNode } from "react";
import { AboutGroup } from "@/components/more/AboutGroup";
import { DataGroup } from "@/components/more/DataGroup";
import { DisplayGroup, UnitsGroup } from "@/components/more/PreferenceGroups";
import { TabHeader } from "@/components/ui/Header";
import { Screen, ScreenScrollView } from "@/components/ui/Screen";
import { SPACE } from "@/constants/layout";
import { translate } from "@/i18n/translate";

export default function MoreRoute(): ReactNode {
  return (
    <Screen isTab>
      <TabHeader title={translate("common.tabs.more")} />
      <ScreenScrollView contentContainerStyle={{ gap: SPACE.xl }}>
        <UnitsGroup />
        <DisplayGroup />
        <DataGroup />
        <AboutGroup />
      </ScreenScrollView>
    </Screen>
  );
}
