import { router } from "expo-router";
import type { ReactNode } from "react";
import { EmptyDnaArtwork } from "@/components/home/EmptyDnaArtwork";
import { PermissionSheet } from "@/components/setup/PermissionSheet";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/StateViews";
import { usePermissionGate } from "@/hooks/usePermissionGate";
import { translate } from "@/i18n/translate";
import { useRecorderState } from "@/store/recorderStore";
import { reopenRecovery } from "@/store/recoveryStore";

export function EmptyHistory(): ReactNode {
  const status = useRecorderState((state) => state.status);
  const gate = usePermissionGate(() => router.navigate("/setup"));
  const action = {
    idle: { label: translate("home.start.action"), onPress: gate.start },
    recording: {
      label: translate("home.recording.action"),
      onPress: () => router.navigate("/live"),
    },
    interrupted: { label: translate("home.interrupted.action"), onPress: reopenRecovery },
  }[status];

  return (
    <EmptyState
      illustration={<EmptyDnaArtwork />}
      message={translate("history.empty.message")}
      title={translate("history.empty.title")}
    >
      <Button {...action} />
      <PermissionSheet gate={gate} />
    </EmptyState>
  );
}
