import { useMutation } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useState } from "react";
import { showToast } from "@/components/ui/toast";
import { useServices } from "@/hooks/useServices";
import { translate } from "@/i18n/translate";
import { getPermissionStep, type PermissionStep } from "@/recording/permissionStep";
import type { PermissionKind } from "@/services/permissions";

export interface PermissionGate {
  /** The explanation or block to show, or null while the gate is closed. */
  step: PermissionStep | null;
  isChecking: boolean;
  start: () => void;
  request: (kind: PermissionKind) => void;
  cancel: () => void;
}

/** Android leaves a permission askable after one refusal; an optional one is asked once a launch. */
const requestedKinds = new Set<PermissionKind>();

/** Leads through each missing permission, and calls `onReady` once a recording can start. */
export function usePermissionGate(onReady: () => void): PermissionGate {
  const { lifecycle, permissions } = useServices();
  const [step, setStep] = useState<PermissionStep | null>(null);
  const check = useMutation({
    async mutationFn(kindToRequest: PermissionKind | null) {
      if (kindToRequest) {
        requestedKinds.add(kindToRequest);
        // A failed request counts as a refusal, which the status then reports.
        await permissions.request(kindToRequest).catch(() => undefined);
      }
      return getPermissionStep(await permissions.getStatus(), requestedKinds);
    },
  });

  // Callbacks passed to `mutate` run for the latest call only, and not after `reset`.
  function advanceGate(kindToRequest: PermissionKind | null): void {
    check.mutate(kindToRequest, {
      onSuccess(nextStep) {
        setStep(nextStep);
        if (!nextStep) {
          onReady();
        }
      },
      onError: () => showToast("failure", translate("setup.permissions.checkFailed")),
    });
  }

  const isBlocked = step?.type === "blocked";
  const handleLifecycleChange = useEffectEvent((isForeground: boolean) => {
    if (isForeground && isBlocked) {
      advanceGate(null);
    }
  });
  useEffect(
    () => lifecycle.subscribe((isForeground) => handleLifecycleChange(isForeground)),
    [lifecycle]
  );

  return {
    step,
    isChecking: check.isPending,
    request: advanceGate,
    start() {
      requestedKinds.delete("foregroundLocation");
      advanceGate(null);
    },
    cancel() {
      check.reset();
      setStep(null);
    },
  };
}
