import type { ReactNode } from "react";
import { BreatheContent } from "@/components/breathe/BreatheContent";
import { TabHeader } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";
import { translate } from "@/i18n/translate";

export default function BreatheRoute(): ReactNode {
  return (
    <Screen isTab>
      <TabHeader title={translate("common.tabs.breathe")} />
      <BreatheContent />
    </Screen>
  );
}
