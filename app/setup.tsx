import { Redirect } from "expo-router";
import type { ReactNode } from "react";
import { SetupForm } from "@/components/setup/SetupForm";
import { StackHeader } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";
import { translate } from "@/i18n/translate";
import { useRecorderState } from "@/store/recorderStore";

export default function SetupRoute(): ReactNode {
  const status = useRecorderState((state) => state.status);
  return (
    <Screen>
      <StackHeader subtitle={translate("setup.subtitle")} title={translate("setup.title")} />
      <SetupForm isFlightActive={status !== "idle"} />
      {/* Only one flight is ever active, so this also opens Live after Begin. */}
      {status === "recording" ? <Redirect href="/live" /> : null}
      {status === "interrupted" ? <Redirect href="/" /> : null}
    </Screen>
  );
}
