import type { ViewInstance } from "react-native";

export interface ShareService {
  /** Captures a mounted view that has `collapsable={false}`, and opens the share sheet with it. */
  shareView: (view: ViewInstance, message: string) => Promise<void>;
}
