import { type ComponentRef, type ReactNode, type Ref, useRef } from "react";
import { StyleSheet, type TextInput } from "react-native";
import { FlightField } from "@/components/journal/FlightField";
import { Section } from "@/components/ui/Section";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { TextField } from "@/components/ui/TextField";
import { MAX_NOTE_BODY_LENGTH, MAX_NOTE_TITLE_LENGTH } from "@/constants/limits";
import { FONTS, TEXT_VARIANTS } from "@/constants/typography";
import { translate } from "@/i18n/translate";
import { NOTE_TIMINGS, type NoteContent } from "@/types/note";

export type TextInputHandle = ComponentRef<typeof TextInput>;

interface NoteFieldsProps {
  content: NoteContent;
  onChange: (changes: Partial<NoteContent>) => void;
  errorMessage: string | null;
  isReadOnly: boolean;
  isAutoFocused: boolean;
  titleRef: Ref<TextInputHandle>;
}

export function NoteFields({
  content,
  onChange,
  errorMessage,
  isReadOnly,
  isAutoFocused,
  titleRef,
}: NoteFieldsProps): ReactNode {
  const bodyRef = useRef<TextInputHandle>(null);
  return (
    <>
      <TextField
        autoFocus={isAutoFocused}
        errorMessage={errorMessage}
        label={translate("journal.editor.title")}
        maxLength={MAX_NOTE_TITLE_LENGTH}
        onChangeText={(title) => onChange({ title })}
        onSubmitEditing={() => bodyRef.current?.focus()}
        placeholder={translate("journal.editor.titlePlaceholder")}
        readOnly={isReadOnly}
        ref={titleRef}
        returnKeyType="next"
        style={content.title ? styles.title : null}
        submitBehavior="submit"
        value={content.title}
      />
      <TextField
        isCounterHidden
        label={translate("journal.editor.body")}
        maxLength={MAX_NOTE_BODY_LENGTH}
        multiline
        onChangeText={(body) => onChange({ body })}
        placeholder={translate("journal.editor.bodyPlaceholder")}
        readOnly={isReadOnly}
        ref={bodyRef}
        // The field grows instead, so that the enclosing scroll view can follow the caret.
        scrollEnabled={false}
        style={styles.body}
        value={content.body}
      />
      <Section title={translate("journal.editor.timing")} titleVariant="label">
        <SegmentedControl
          getValueLabel={(timing) => translate(`journal.timings.${timing}`)}
          hue="violet"
          label={translate("journal.editor.timing")}
          onChange={(timing) => onChange({ timing })}
          selectedValue={content.timing}
          values={NOTE_TIMINGS}
        />
      </Section>
      <FlightField flightId={content.flightId} onChange={(flightId) => onChange({ flightId })} />
    </>
  );
}

const styles = StyleSheet.create({
  title: { fontFamily: FONTS.semibold },
  body: {
    lineHeight: TEXT_VARIANTS.body.style.lineHeight,
    minHeight: 200,
    textAlignVertical: "top",
  },
});
