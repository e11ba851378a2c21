import Constants from "expo-constants";
import type { AppInfo } from "@/services/deviceServices";

export function readAppInfo(): AppInfo {
  const config = Constants.expoConfig;
  return { version: config?.version ?? "", supportEmail: config?.extra?.supportEmail || null };
}
