import type { OperationOptions } from "@/backup/operation";
import { useServices } from "@/hooks/useServices";
import { type Operation, useOperation } from "@/store/operationStore";

interface OperationDescription extends Pick<Operation, "title" | "message"> {
  isCancellable: boolean;
}

type OperationRunner = <Result>(
  description: OperationDescription,
  task: (options: OperationOptions) => Promise<Result>
) => Promise<Result>;

/** Rounds to whole percents, so that thousands of reports cause at most 100 renders. */
function setProgress(exactRatio: number): void {
  const progressRatio = Math.floor(exactRatio * 100) / 100;
  const { operation } = useOperation.getState();
  if (operation && operation.progressRatio !== progressRatio) {
    useOperation.setState({ operation: { ...operation, progressRatio } });
  }
}

/** Returns a function that runs a long task behind a progress dialog. */
export function useOperationRunner(): OperationRunner {
  const { keepScreenAwake } = useServices();
  return ({ isCancellable, ...texts }, task) => {
    const controller = new AbortController();
    const onCancel = isCancellable ? () => controller.abort() : undefined;
    useOperation.setState({ operation: { ...texts, progressRatio: 0, onCancel } });
    // Auto-lock would suspend the app in the middle of the task.
    const allowAutoLock = keepScreenAwake();
    return task({ signal: controller.signal, onProgress: setProgress }).finally(() => {
      allowAutoLock();
      useOperation.setState({ operation: null });
    });
  };
}
