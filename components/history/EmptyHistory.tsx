import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/Button";
import { IconTile } from "@/components/ui/IconTile";
import { EmptyState } from "@/components/ui/StateViews";
import { translate } from "@/i18n/translate";

export function EmptyHistory(): ReactNode {
  return (
    <EmptyState
      illustration={<IconTile hue="blue" icon="airplane" size={64} />}
      message={translate("history.empty.message")}
      title={translate("history.empty.title")}
    >
      <Button label={translate("history.empty.action")} onPress={() => router.navigate("/")} />
    </EmptyState>
  );
}
