import type { ReactNode } from "react";
import { ProgressDialog } from "@/components/ui/ProgressDialog";
import { useOperation } from "@/store/operationStore";

export function OperationDialog(): ReactNode {
  const operation = useOperation((state) => state.operation);
  return <ProgressDialog isOpen={operation !== null} progressRatio={0} title="" {...operation} />;
}
