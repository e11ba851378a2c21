import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "@/components/ui/AppText";
import { Backdrop, useOverlayFade } from "@/components/ui/Backdrop";
import { Overlay } from "@/components/ui/Overlay";
import { RADIUS, SPACE } from "@/constants/layout";
import { createStyleHook } from "@/hooks/usePalette";

interface DialogPanelProps {
  title: string;
  message?: string;
  /** Omit it for a dialog that only its own controls close. */
  onDismiss?: () => void;
  /** The controls, stacked with the main action first. */
  children: ReactNode;
}

export function Dialog({
  isOpen,
  ...panelProps
}: DialogPanelProps & { isOpen: boolean }): ReactNode {
  return (
    <Overlay isOpen={isOpen}>
      <DialogPanel {...panelProps} />
    </Overlay>
  );
}

function DialogPanel({ title, message, onDismiss, children }: DialogPanelProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const fadeStyle = useOverlayFade();
  const insetMargin = { marginTop: insets.top + SPACE.lg, marginBottom: insets.bottom + SPACE.lg };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <Backdrop onDismiss={onDismiss} />
      <Animated.View
        aria-label={title}
        onAccessibilityEscape={onDismiss}
        role="dialog"
        style={[styles.panel, insetMargin, fadeStyle]}
      >
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
        >
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {message ? <AppText tone="secondaryText">{message}</AppText> : null}
          <View style={styles.controls}>{children}</View>
        </ScrollView>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook((palette) => ({
  container: { alignItems: "center", flex: 1, justifyContent: "center" },
  panel: {
    backgroundColor: palette.raised,
    borderRadius: RADIUS.sheet,
    boxShadow: `0 8px 32px ${palette.shadow}`,
    flexShrink: 1,
    maxWidth: 400,
    width: "88%",
  },
  content: { gap: SPACE.sm, padding: SPACE.xl },
  controls: { gap: SPACE.sm, marginTop: SPACE.md },
}));
