import type { ReactNode } from "react";
import { HistoryList } from "@/components/history/HistoryList";
import { TabHeader } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";
import { translate } from "@/i18n/translate";

export default function HistoryRoute(): ReactNode {
  return (
    <Screen isTab>
      <TabHeader title={translate("common.tabs.history")} />
      <HistoryList />
    </Screen>
  );
}
