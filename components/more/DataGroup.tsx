import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { EraseDialog } from "@/components/more/EraseDialog";
import { RestoreFailureDialog, RestoreSummaryDialog } from "@/components/more/RestoreDialogs";
import { SettingsGroup } from "@/components/more/SettingsGroup";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { ListRow } from "@/components/ui/ListRow";
import { useLibraryErase } from "@/hooks/useLibraryErase";
import { useLibraryExport } from "@/hooks/useLibraryExport";
import { useLibraryRestore } from "@/hooks/useLibraryRestore";
import { translate } from "@/i18n/translate";
import { useRecorderState } from "@/store/recorderStore";

export function DataGroup(): ReactNode {
  const recorderStatus = useRecorderState(({ status }) => status);
  const exportLibrary = useLibraryExport();
  const eraseLibrary = useLibraryErase();
  const restore = useLibraryRestore();
  const [isConfirmingErase, setIsConfirmingErase] = useState(false);
  const [blockedAction, setBlockedAction] = useState<"restore" | "erase" | null>(null);

  function requestRestore(): void {
    if (recorderStatus !== "idle") {
      setBlockedAction("restore");
    } else if (!restore.isPending) {
      restore.mutate();
    }
  }

  function requestErase(): void {
    if (recorderStatus === "idle") {
      setIsConfirmingErase(true);
    } else {
      setBlockedAction("erase");
    }
  }

  function openActiveFlight(): void {
    setBlockedAction(null);
    router.navigate(recorderStatus === "recording" ? "/live" : "/");
  }

  return (
    <>
      <SettingsGroup
        footnote={translate("more.dataFootnote")}
        title={translate("more.sections.data")}
      >
        <ListRow
          hue="green"
          icon="share-outline"
          onPress={exportLibrary}
          subtitle={translate("backup.export.subtitle")}
          title={translate("backup.export.title")}
        />
        <ListRow
          hue="violet"
          icon="download-outline"
          onPress={requestRestore}
          subtitle={translate("backup.restore.subtitle")}
          title={translate("backup.restore.title")}
        />
        <ListRow
          hue="red"
          icon="trash"
          isDestructive
          onPress={requestErase}
          subtitle={translate("backup.erase.subtitle")}
          title={translate("backup.erase.title")}
        />
      </SettingsGroup>
      <RestoreSummaryDialog onClose={restore.reset} summary={restore.data ?? null} />
      <RestoreFailureDialog
        error={restore.error}
        onClose={restore.reset}
        onRetry={requestRestore}
      />
      <EraseDialog
        isOpen={isConfirmingErase}
        onCancel={() => setIsConfirmingErase(false)}
        onConfirm={() => {
          setIsConfirmingErase(false);
          eraseLibrary();
        }}
      />
      <ConfirmDialog
        cancelLabel={translate("common.close")}
        confirmLabel={translate("backup.activeFlight.open")}
        isOpen={blockedAction !== null}
        message={blockedAction ? translate(`backup.activeFlight.${blockedAction}Message`) : ""}
        onCancel={() => setBlockedAction(null)}
        onConfirm={openActiveFlight}
        title={translate("backup.activeFlight.title")}
      />
    </>
  );
}
