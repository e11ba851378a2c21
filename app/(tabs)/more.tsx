import { useScrollToTop } from "expo-router";
import { type ComponentRef, type ReactNode, useRef } from "react";
import type { ScrollView } from "react-native";
import { AboutGroup } from "@/components/more/AboutGroup";
import { DataGroup } from "@/components/more/DataGroup";
import { DisplayGroup, UnitsGroup } from "@/components/more/PreferenceGroups";
import { TabHeader } from "@/components/ui/Header";
import { Screen, ScreenScrollView } from "@/components/ui/Screen";
import { SPACE } from "@/constants/layout";
import { translate } from "@/i18n/translate";

export default function MoreRoute(): ReactNode {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  useScrollToTop(scrollRef);
  return (
    <Screen isTab>
      <TabHeader title={translate("common.tabs.more")} />
      <ScreenScrollView contentContainerStyle={{ gap: SPACE.xl }} ref={scrollRef}>
        <UnitsGroup />
        <DisplayGroup />
        <DataGroup />
        <AboutGroup />
      </ScreenScrollView>
    </Screen>
  );
}
