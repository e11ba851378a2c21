import { type ReactNode, useState } from "react";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { IconButton } from "@/components/ui/IconButton";
import { usePalette } from "@/hooks/usePalette";
import { translate } from "@/i18n/translate";

export function DeleteNoteButton({ onConfirm }: { onConfirm: () => void }): ReactNode {
  const palette = usePalette();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        color={palette.danger}
        icon="trash-outline"
        label={translate("journal.delete.action")}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        confirmLabel={translate("common.delete")}
        isDestructive
        isOpen={isConfirming}
        message={translate("journal.delete.message")}
        onCancel={() => setIsConfirming(false)}
        onConfirm={() => {
          setIsConfirming(false);
          onConfirm();
        }}
        title={translate("journal.delete.title")}
      />
    </>
  );
}
