import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { Button } from "@/components/ui/Button";
import { DiscardChangesDialog } from "@/components/ui/DiscardChangesDialog";
import { Overlay } from "@/components/ui/Overlay";
import { SheetPanel } from "@/components/ui/Sheet";
import { TextField } from "@/components/ui/TextField";
import { showSaveFailure } from "@/components/ui/toast";
import type { Hue } from "@/constants/colors";
import { translate } from "@/i18n/translate";

interface TextEntryField<Name> {
  name: Name;
  label: string;
  placeholder: string;
  maxLength: number;
}

interface TextEntryPanelProps<Name extends string> {
  title: string;
  message?: string;
  hue?: Hue;
  fields: TextEntryField<Name>[];
  initialValues: Record<Name, string>;
  /** The sheet closes when this resolves, and keeps the text when it rejects. */
  onSave: (values: Record<Name, string>) => Promise<void>;
  onClose: () => void;
  /** Further actions below Save. */
  children?: ReactNode;
}

/** A sheet of single-line fields with Save. It asks before dropping edited text. */
export function TextEntrySheet<Name extends string>({
  isOpen,
  ...panelProps
}: TextEntryPanelProps<Name> & { isOpen: boolean }): ReactNode {
  return (
    <Overlay isOpen={isOpen}>
      <TextEntryPanel {...panelProps} />
    </Overlay>
  );
}

function TextEntryPanel<Name extends string>({
  title,
  message,
  hue,
  fields,
  initialValues,
  onSave,
  onClose,
  children,
}: TextEntryPanelProps<Name>): ReactNode {
  const [values, setValues] = useState(initialValues);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const save = useMutation({
    mutationFn: () => onSave(values),
    onSuccess: () => onClose(),
    onError: showSaveFailure,
  });
  const isEdited = fields.some(({ name }) => values[name] !== initialValues[name]);
  const isSingleField = fields.length === 1;

  return (
    <>
      <SheetPanel
        isSwipeEnabled={!isEdited}
        message={message}
        onDismiss={isEdited ? () => setIsConfirmingDiscard(true) : onClose}
        title={title}
      >
        {fields.map(({ name, ...fieldProps }) => (
          <TextField
            {...fieldProps}
            key={name}
            onChangeText={(text) => setValues({ ...values, [name]: text })}
            onSubmitEditing={isSingleField && !save.isPending ? () => save.mutate() : undefined}
            returnKeyType="done"
            value={values[name]}
          />
        ))}
        <Button
          hue={hue}
          isBusy={save.isPending}
          label={translate("common.save")}
          onPress={() => save.mutate()}
        />
        {children}
      </SheetPanel>
      <DiscardChangesDialog
        isOpen={isConfirmingDiscard}
        onCancel={() => setIsConfirmingDiscard(false)}
        onConfirm={() => {
          setIsConfirmingDiscard(false);
          onClose();
        }}
      />
    </>
  );
}
