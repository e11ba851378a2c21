import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import type { IconName } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { Overlay } from "@/components/ui/Overlay";
import { SheetPanel } from "@/components/ui/Sheet";
import type { Hue } from "@/constants/colors";
import { SPACE } from "@/constants/layout";
import { useOpenSettings } from "@/hooks/useOpenSettings";
import type { PermissionGate } from "@/hooks/usePermissionGate";
import { translate } from "@/i18n/translate";
import type { PermissionStep } from "@/recording/permissionStep";

const STEP_TILES: Record<PermissionStep["name"], { icon: IconName; hue: Hue }> = {
  foregroundLocation: { icon: "navigate", hue: "blue" },
  backgroundLocation: { icon: "moon", hue: "indigo" },
  notifications: { icon: "notifications", hue: "teal" },
  locationDenied: { icon: "location", hue: "amber" },
  locationApproximate: { icon: "locate", hue: "amber" },
  locationDisabled: { icon: "toggle", hue: "amber" },
};

function StepPanel({ gate, step }: { gate: PermissionGate; step: PermissionStep }): ReactNode {
  const openSettings = useOpenSettings();
  return (
    <SheetPanel
      message={translate(`setup.permissions.${step.name}.message`)}
      onDismiss={gate.cancel}
      title={translate(`setup.permissions.${step.name}.title`)}
    >
      <Card style={styles.hint}>
        <IconTile {...STEP_TILES[step.name]} size={44} />
        <View style={styles.hintText}>
          <AppText variant="smallStrong">
            {translate(`setup.permissions.${step.name}.hint`)}
          </AppText>
        </View>
      </Card>
      {step.type === "request" ? (
        <Button
          isBusy={gate.isChecking}
          label={translate("setup.permissions.continue")}
          onPress={() => gate.request(step.name)}
        />
      ) : (
        <Button
          icon="settings"
          label={translate("setup.permissions.openSettings")}
          onPress={() => openSettings(step.name === "locationDisabled" ? "location" : "app")}
        />
      )}
      {/* Android's Quick Settings switch location on without the app leaving the foreground. */}
      {step.name === "locationDisabled" ? (
        <Button
          label={translate("setup.permissions.checkAgain")}
          onPress={gate.start}
          variant="tonal"
        />
      ) : null}
    </SheetPanel>
  );
}

/** Explains the permission that the system is about to ask for, or what blocks recording. */
export function PermissionSheet({ gate }: { gate: PermissionGate }): ReactNode {
  return (
    <Overlay isOpen={gate.step !== null}>
      {gate.step ? <StepPanel gate={gate} step={gate.step} /> : null}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  hint: { alignItems: "center", flexDirection: "row", gap: SPACE.md, padding: SPACE.md },
  hintText: { flex: 1 },
});
