import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/Button";
import { IconTile } from "@/components/ui/IconTile";
import { Screen, ScreenScrollView } from "@/components/ui/Screen";
import { EmptyState } from "@/components/ui/StateViews";
import { translate } from "@/i18n/translate";

export default function NotFoundRoute(): ReactNode {
  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState
          illustration={<IconTile hue="indigo" icon="compass" size={64} />}
          message={translate("root.notFound.message")}
          title={translate("root.notFound.title")}
        >
          <Button label={translate("root.notFound.action")} onPress={() => router.replace("/")} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
