import type { ReactNode } from "react";
import { Platform, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ToastProvider } from "react-native-toast-notifications";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { RADIUS, SPACE } from "@/constants/layout";
import { createStyleHook, usePalette } from "@/hooks/usePalette";

/** The library clips toasts to the window width at launch, which a tablet can change later. */
const MAX_TOAST_WIDTH = 390;

/** Toasts appear at the top, where they cover neither the keyboard nor a screen's main actions. */
export function ToastHost({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  // The library wraps toasts in React Native's SafeAreaView, which adds the inset on iOS only.
  const offsetTop = SPACE.xs + (Platform.OS === "android" ? insets.top : 0);
  return (
    <ToastProvider
      offsetTop={offsetTop}
      placement="top"
      renderToast={({ message, type }) => (
        <ToastCard isFailure={type === "failure"}>{message}</ToastCard>
      )}
    >
      {children}
    </ToastProvider>
  );
}

function ToastCard({
  isFailure,
  children,
}: {
  isFailure: boolean;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const width = Math.min(useWindowDimensions().width, MAX_TOAST_WIDTH) - 2 * SPACE.lg;
  return (
    <View role="alert" style={[styles.toast, { width }]}>
      <Icon
        color={palette.background}
        name={isFailure ? "alert-circle" : "checkmark-circle"}
        size={22}
      />
      <AppText color={palette.background} style={styles.message} variant="smallStrong">
        {children}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  toast: {
    alignItems: "center",
    backgroundColor: palette.text,
    borderRadius: RADIUS.card,
    flexDirection: "row",
    gap: SPACE.md,
    marginTop: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  message: { flex: 1 },
}));
