import Ionicons from "@expo/vector-icons/Ionicons";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { Inter_900Black } from "@expo-google-fonts/inter/900Black";
import { useMutation } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { useEffect } from "react";
import { FONTS } from "@/constants/typography";
import { useServices } from "@/hooks/useServices";
import { invalidateQueriesOnWrite } from "@/store/queryClient";
import { connectRecorderStore } from "@/store/recorderStore";
import { loadSettings } from "@/store/settingsStore";

const FONT_SOURCES = {
  [FONTS.regular]: Inter_400Regular,
  [FONTS.semibold]: Inter_600SemiBold,
  [FONTS.bold]: Inter_700Bold,
  [FONTS.black]: Inter_900Black,
  ...Ionicons.font,
};

export type LaunchState =
  | { status: "loading" | "ready" }
  | { status: "failed"; error: Error; retry: () => void };

/** Loads everything that the first screen needs, so that it appears once and in its final look. */
export function useLaunch(): LaunchState {
  const { database, getLocale, lifecycle, recorder } = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const {
    error,
    isSuccess,
    mutate: openStorage,
  } = useMutation({
    async mutationFn() {
      await loadSettings(getLocale().regionCode);
      await database.open();
      await recorder.initialize();
    },
  });

  useEffect(() => openStorage(), [openStorage]);
  useEffect(() => invalidateQueriesOnWrite(database), [database]);
  useEffect(() => connectRecorderStore(recorder, lifecycle), [recorder, lifecycle]);

  // After a font error the app still runs, in the system font.
  if (!(areFontsLoaded || fontError)) {
    return { status: "loading" };
  }
  if (error) {
    return { status: "failed", error, retry: () => openStorage() };
  }
  return { status: isSuccess ? "ready" : "loading" };
}
