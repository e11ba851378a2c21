import type { ReactNode } from "react";
import { LifetimeStats } from "@/components/home/LifetimeStats";
import { RecorderCard } from "@/components/home/RecorderCard";
import { SampleFlightRow } from "@/components/home/SampleFlightRow";
import { TabHeader } from "@/components/ui/Header";
import { Screen, ScreenScrollView } from "@/components/ui/Screen";
import { translate } from "@/i18n/translate";

export default function HomeRoute(): ReactNode {
  return (
    <Screen isTab>
      <TabHeader title={translate("common.tabs.home")} />
      <ScreenScrollView>
        <RecorderCard />
        <SampleFlightRow />
        <LifetimeStats />
      </ScreenScrollView>
    </Screen>
  );
}
