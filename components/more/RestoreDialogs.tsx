import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { getRestoreFailureMessage } from "@/backup/failureMessages";
import type { RestoreSummary } from "@/backup/restoreLibrary";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { Dialog } from "@/components/ui/Dialog";
import { Icon } from "@/components/ui/Icon";
import { SPACE } from "@/constants/layout";
import { type Formatter, useFormatter } from "@/hooks/useFormatter";
import { usePalette } from "@/hooks/usePalette";
import { type MessageKey, translate } from "@/i18n/translate";

interface SummaryLine {
  text: string;
  isChange: boolean;
}

function listSummaryLines(
  { flightCounts, noteCounts, settings }: RestoreSummary,
  { formatNumber }: Formatter
): SummaryLine[] {
  const buildLine = (key: MessageKey, count: number, isChange: boolean): SummaryLine[] =>
    count === 0 ? [] : [{ text: translate(key, { count, total: formatNumber(count) }), isChange }];
  return [
    ...buildLine("backup.restore.flights.added", flightCounts.added, true),
    ...buildLine("backup.restore.flights.extended", flightCounts.extended, true),
    ...buildLine("backup.restore.notes.added", noteCounts.added, true),
    ...buildLine("backup.restore.notes.updated", noteCounts.updated, true),
    ...(settings ? [{ text: translate("backup.restore.settingsRestored"), isChange: true }] : []),
    ...buildLine("backup.restore.flights.kept", flightCounts.kept, false),
    ...buildLine("backup.restore.notes.kept", noteCounts.kept, false),
  ];
}

interface RestoreSummaryDialogProps {
  summary: RestoreSummary | null;
  onClose: () => void;
}

export function RestoreSummaryDialog({ summary, onClose }: RestoreSummaryDialogProps): ReactNode {
  const palette = usePalette();
  const formatter = useFormatter();
  const lines = summary ? listSummaryLines(summary, formatter) : [];
  const hasChanges = lines.some(({ isChange }) => isChange);
  return (
    <Dialog
      isOpen={summary !== null}
      message={lines.length === 0 ? translate("backup.restore.emptyFile") : undefined}
      onDismiss={onClose}
      title={translate(hasChanges ? "backup.restore.doneTitle" : "backup.restore.unchangedTitle")}
    >
      <View style={styles.lines}>
        {lines.map(({ text, isChange }) => (
          <View key={text} style={styles.line}>
            <Icon
              color={isChange ? palette.success : palette.secondaryText}
              name={isChange ? "checkmark-circle" : "checkmark-circle-outline"}
              size={22}
            />
            <AppText style={styles.lineText} tone={isChange ? "text" : "secondaryText"}>
              {text}
            </AppText>
          </View>
        ))}
      </View>
      <Button label={translate("common.done")} onPress={onClose} />
    </Dialog>
  );
}

interface RestoreFailureDialogProps {
  error: Error | null;
  onRetry: () => void;
  onClose: () => void;
}

export function RestoreFailureDialog({
  error,
  onRetry,
  onClose,
}: RestoreFailureDialogProps): ReactNode {
  const cause = error && getRestoreFailureMessage(error);
  return (
    <ConfirmDialog
      cancelLabel={translate("common.close")}
      confirmLabel={translate("backup.restore.chooseAnother")}
      isOpen={cause !== null}
      message={translate("backup.restore.failedMessage", { cause: cause ?? "" })}
      onCancel={onClose}
      onConfirm={onRetry}
      title={translate("backup.restore.failedTitle")}
    />
  );
}

const styles = StyleSheet.create({
  lines: { gap: SPACE.sm, marginBottom: SPACE.md },
  line: { alignItems: "center", flexDirection: "row", gap: SPACE.sm },
  lineText: { flex: 1 },
});
