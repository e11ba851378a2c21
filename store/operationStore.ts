import { create } from "zustand";

export interface Operation {
  title: string;
  message?: string;
  progressRatio: number;
  /** Undefined when the operation cannot be cancelled. */
  onCancel?: () => void;
}

/** The running export, restore or erase, which `OperationDialog` shows above every screen. */
export const useOperation = create<{ operation: Operation | null }>(() => ({ operation: null }));
