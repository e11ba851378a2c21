import { usePreventRemove } from "expo-router";
import { type ReactNode, useState } from "react";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { translate } from "@/i18n/translate";

/** While `isEnabled`, asks before the back button, a swipe or a link removes the screen. */
export function UnsavedTextGuard({ isEnabled }: { isEnabled: boolean }): ReactNode {
  const [blockedRemoval, setBlockedRemoval] = useState<{ repeat: () => void } | null>(null);
  usePreventRemove(isEnabled, setBlockedRemoval);
  return (
    <ConfirmDialog
      cancelLabel={translate("common.discardChanges.cancel")}
      confirmLabel={translate("common.discardChanges.confirm")}
      isDestructive
      isOpen={blockedRemoval !== null}
      message={translate("common.discardChanges.message")}
      onCancel={() => setBlockedRemoval(null)}
      onConfirm={() => {
        setBlockedRemoval(null);
        blockedRemoval?.repeat();
      }}
      title={translate("common.discardChanges.title")}
    />
  );
}
