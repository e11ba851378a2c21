import type { ReactNode } from "react";
import { TabHeader } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";
import { translate } from "@/i18n/translate";

export default function JournalRoute(): ReactNode {
  return (
    <Screen isTab>
      <TabHeader title={translate("common.tabs.journal")} />
    </Screen>
  );
}
