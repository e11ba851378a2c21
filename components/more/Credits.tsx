import type { ReactNode } from "react";
import { SettingsGroup } from "@/components/more/SettingsGroup";
import { ListRow } from "@/components/ui/ListRow";
import { translate } from "@/i18n/translate";

const CREDITS = [
  { name: "map", icon: "earth", hue: "green" },
  { name: "font", icon: "text", hue: "indigo" },
  { name: "icons", icon: "shapes", hue: "blue" },
] as const;

export function Credits(): ReactNode {
  return (
    <SettingsGroup title={translate("more.credits.title")}>
      {CREDITS.map(({ name, icon, hue }) => (
        <ListRow
          hue={hue}
          icon={icon}
          key={name}
          subtitle={translate(`more.credits.${name}.text`)}
          title={translate(`more.credits.${name}.title`)}
        />
      ))}
    </SettingsGroup>
  );
}
