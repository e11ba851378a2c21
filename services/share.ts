import type { View } from "react-native";

export interface ShareService {
  /** Captures a mounted view that has `collapsable={false}`, and opens the share sheet with it. */
  shareView: (view: View, message: string) => Promise<void>;
}
