import { router } from "expo-router";
import type { ReactNode } from "react";
import { ListRow, RowGroup } from "@/components/ui/ListRow";
import { translate } from "@/i18n/translate";

export function SampleFlightRow(): ReactNode {
  return (
    <RowGroup>
      <ListRow
        hue="violet"
        icon="play"
        onPress={() => router.navigate("/sample")}
        subtitle={translate("home.sample.message")}
        title={translate("home.sample.title")}
      />
    </RowGroup>
  );
}
