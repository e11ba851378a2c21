import { useEffect } from "react";
import { showToast } from "@/components/ui/toast";
import { translate } from "@/i18n/translate";
import { useRecorderState } from "@/store/recorderStore";

/** Shows one toast when the recording's writes start to fail, however many retries follow. */
export function useWriteFailureToast(): void {
  const hasWriteFailure = useRecorderState(
    (state) => state.status === "recording" && state.recording.hasWriteFailure
  );
  useEffect(() => {
    if (hasWriteFailure) {
      showToast("failure", translate("live.writeFailureToast"));
    }
  }, [hasWriteFailure]);
}
