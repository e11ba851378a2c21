import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { DiscardFlightButton } from "@/components/live/DiscardFlightButton";
import { PermissionSheet } from "@/components/setup/PermissionSheet";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ListRow, RowGroup } from "@/components/ui/ListRow";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { SheetPanel } from "@/components/ui/Sheet";
import { showToast } from "@/components/ui/toast";
import { SPACE } from "@/constants/layout";
import { useFormatter } from "@/hooks/useFormatter";
import { usePermissionGate } from "@/hooks/usePermissionGate";
import { useServices } from "@/hooks/useServices";
import { translate } from "@/i18n/translate";
import { postponeRecovery } from "@/store/recoveryStore";
import type { InterruptedRecording } from "@/types/recording";
import { formatDuration } from "@/utils/duration";

export function RecoveryPanel({ flight, lastDataMs }: InterruptedRecording): ReactNode {
  const { recorder } = useServices();
  const { formatDate, formatFlightTitle, formatTime } = useFormatter();
  const [progressRatio, setProgressRatio] = useState(0);

  const resume = useMutation({
    mutationFn: () => recorder.resume(setProgressRatio),
    onSuccess: () => router.navigate("/live"),
    onError: () => showToast("failure", translate("live.recovery.resumeFailed")),
    onMutate: () => setProgressRatio(0),
  });
  const finish = useMutation({
    mutationFn: () => recorder.finish(setProgressRatio),
    onSuccess(flightId) {
      if (flightId) {
        router.navigate(`/flight/${flightId}`);
      }
    },
    onError: () => showToast("failure", translate("live.recovery.finishFailed")),
    onMutate: () => setProgressRatio(0),
  });
  // Revoking the location permission is one of the things that kill a recording.
  const gate = usePermissionGate(resume.mutate);

  const isResuming = gate.isChecking || resume.isPending;
  const isBusy = isResuming || finish.isPending;
  const time = formatTime(lastDataMs, flight.utcOffsetMin);

  return (
    <>
      <SheetPanel
        isSwipeEnabled={!isBusy}
        message={translate("live.recovery.message")}
        onDismiss={isBusy ? () => undefined : postponeRecovery}
        title={translate("live.recovery.title")}
      >
        <RowGroup>
          <ListRow
            hue="blue"
            icon="airplane"
            subtitle={translate("live.recovery.summary", {
              duration: formatDuration((lastDataMs - flight.startedAtMs) / 1000),
              date: formatDate(flight.startedAtMs, flight.utcOffsetMin, "dayMonth"),
            })}
            title={formatFlightTitle(flight)}
          />
        </RowGroup>
        <AppText tone="secondaryText" variant="small">
          {translate("live.recovery.hint", { time })}
        </AppText>
        {resume.isPending || finish.isPending ? (
          <ProgressBar label={translate("live.recovery.progress")} progressRatio={progressRatio} />
        ) : null}
        <View style={styles.actions}>
          <Button
            isBusy={isResuming}
            isDisabled={finish.isPending}
            label={translate("live.recovery.resume")}
            onPress={gate.start}
          />
          <Button
            isBusy={finish.isPending}
            isDisabled={isResuming}
            label={translate("live.recovery.finish")}
            onPress={() => finish.mutate()}
            variant="tonal"
          />
          <DiscardFlightButton isDisabled={isBusy} />
        </View>
      </SheetPanel>
      <PermissionSheet gate={gate} />
    </>
  );
}

const styles = StyleSheet.create({ actions: { gap: SPACE.sm } });
