import { type ReactNode, useState } from "react";
import { Button } from "@/components/ui/Button";
import { Dialog } from "@/components/ui/Dialog";
import { TextField } from "@/components/ui/TextField";
import { translate } from "@/i18n/translate";

interface EraseFormProps {
  onConfirm: () => void;
  onCancel: () => void;
}

export function EraseDialog({
  isOpen,
  ...formProps
}: EraseFormProps & { isOpen: boolean }): ReactNode {
  return (
    <Dialog
      isOpen={isOpen}
      message={translate("backup.erase.message")}
      onDismiss={formProps.onCancel}
      title={translate("backup.erase.dialogTitle")}
    >
      <EraseForm {...formProps} />
    </Dialog>
  );
}

function EraseForm({ onConfirm, onCancel }: EraseFormProps): ReactNode {
  const [typedText, setTypedText] = useState("");
  const word = translate("backup.erase.confirmationWord");
  return (
    <>
      <TextField
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        label={translate("backup.erase.fieldLabel", { word })}
        onChangeText={setTypedText}
        returnKeyType="done"
        value={typedText}
      />
      <Button
        isDestructive
        isDisabled={typedText.trim() !== word}
        label={translate("backup.erase.confirm")}
        onPress={onConfirm}
      />
      <Button label={translate("common.cancel")} onPress={onCancel} variant="tonal" />
    </>
  );
}
