import type { ReactNode } from "react";
import { ChoiceRow } from "@/components/more/ChoiceRow";
import { SettingsGroup } from "@/components/more/SettingsGroup";
import { saveSettings } from "@/components/ui/saveSettings";
import { translate } from "@/i18n/translate";
import { useSettings } from "@/store/settingsStore";
import { LIVE_LAYOUTS } from "@/types/flight";
import { ALTITUDE_UNITS, SPEED_UNITS, THEME_PREFERENCES } from "@/types/settings";

export function UnitsGroup(): ReactNode {
  const settings = useSettings();
  const footnote = translate("more.derivedUnits", {
    distanceUnit: translate(`units.distance.${settings.speedUnit}`),
    verticalRateUnit: translate(`units.verticalRate.${settings.altUnit}`),
  });
  return (
    <SettingsGroup footnote={footnote} title={translate("more.sections.units")}>
      <ChoiceRow
        getValueLabel={(unit) => translate(`units.speed.${unit}`)}
        hue="rose"
        icon="speedometer"
        label={translate("more.speed")}
        onChange={(speedUnit) => saveSettings({ speedUnit })}
        selectedValue={settings.speedUnit}
        values={SPEED_UNITS}
      />
      <ChoiceRow
        getValueLabel={(unit) => translate(`units.altitude.${unit}`)}
        hue="teal"
        icon="trending-up"
        label={translate("more.altitude")}
        onChange={(altUnit) => saveSettings({ altUnit })}
        selectedValue={settings.altUnit}
        values={ALTITUDE_UNITS}
      />
    </SettingsGroup>
  );
}

export function DisplayGroup(): ReactNode {
  const settings = useSettings();
  return (
    <SettingsGroup
      footnote={translate("more.layoutFootnote")}
      title={translate("more.sections.display")}
    >
      <ChoiceRow
        getValueLabel={(theme) => translate(`more.themes.${theme}`)}
        hue="indigo"
        icon="moon"
        label={translate("more.theme")}
        onChange={(theme) => saveSettings({ theme })}
        selectedValue={settings.theme}
        values={THEME_PREFERENCES}
      />
      <ChoiceRow
        getValueLabel={(layout) => translate(`common.layouts.${layout}`)}
        hue="blue"
        icon="grid"
        label={translate("more.layout")}
        onChange={(defaultLayout) => saveSettings({ defaultLayout })}
        selectedValue={settings.defaultLayout}
        values={LIVE_LAYOUTS}
      />
    </SettingsGroup>
  );
}
