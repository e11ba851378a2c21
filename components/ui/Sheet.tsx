import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { type ReactNode, use, useEffect, useRef } from "react";
import { Keyboard, useWindowDimensions, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "@/components/ui/AppText";
import { Backdrop } from "@/components/ui/Backdrop";
import { IconButton } from "@/components/ui/IconButton";
import { OVERLAY_TRANSITION_MS, Overlay, OverlayOpenContext } from "@/components/ui/Overlay";
import { MAX_CONTENT_WIDTH, RADIUS, SPACE } from "@/constants/layout";
import { createStyleHook } from "@/hooks/usePalette";
import { translate } from "@/i18n/translate";

interface SheetPanelProps {
  title: string;
  message?: string;
  /** Called by the close button, the backdrop, the Android back button and a swipe down. */
  onDismiss: () => void;
  /** Pass false whenever `onDismiss` can leave the sheet open: a swipe cannot be taken back. */
  isSwipeEnabled?: boolean;
  children: ReactNode;
}

const SLIDE_CONFIG = { duration: OVERLAY_TRANSITION_MS };

export function Sheet({ isOpen, ...panelProps }: SheetPanelProps & { isOpen: boolean }): ReactNode {
  return (
    <Overlay isOpen={isOpen}>
      <SheetPanel {...panelProps} />
    </Overlay>
  );
}

/** Sizes itself to its content, scrolls when that is taller than the screen, and clears the keyboard. */
export function SheetPanel({
  title,
  message,
  onDismiss,
  isSwipeEnabled = true,
  children,
}: SheetPanelProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width: windowWidth, height: windowHeight } = useWindowDimensions();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const isOpen = use(OverlayOpenContext);
  const sheetRef = useRef<BottomSheet>(null);

  useEffect(() => {
    if (!isOpen) {
      Keyboard.dismiss();
      sheetRef.current?.close();
    }
  }, [isOpen]);

  // The keyboard covers the content's bottom inset. The content keeps its height, because the library
  // ignores a change of it while the sheet moves.
  const raisedHeight = Math.max(0, keyboardHeight - insets.bottom);
  // With `topInset` instead, a sheet that fills the room above the keyboard has position 0, to which
  // the library does not move it: it would stay behind the keyboard.
  const maxHeight = windowHeight - raisedHeight - insets.top - SPACE.lg;
  const paddingBottom = SPACE.lg + insets.bottom;
  return (
    <>
      <Backdrop onDismiss={onDismiss} />
      <BottomSheet
        accessibilityLabel={null}
        accessibilityRole={null}
        accessible={false}
        animationConfigs={SLIDE_CONFIG}
        backgroundComponent={null}
        bottomInset={raisedHeight}
        enablePanDownToClose={isSwipeEnabled}
        handleComponent={null}
        maxDynamicContentSize={maxHeight}
        onClose={isOpen ? onDismiss : undefined}
        ref={sheetRef}
        style={[
          styles.sheet,
          { marginHorizontal: Math.max(0, (windowWidth - MAX_CONTENT_WIDTH) / 2) },
        ]}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            aria-label={title}
            onAccessibilityEscape={onDismiss}
            role="dialog"
            style={[styles.content, { paddingBottom }]}
          >
            <View style={styles.handle} />
            <View>
              <View style={styles.titleRow}>
                <AppText role="heading" style={styles.title} variant="title">
                  {title}
                </AppText>
                <IconButton icon="close" label={translate("common.close")} onPress={onDismiss} />
              </View>
              {message ? <AppText tone="secondaryText">{message}</AppText> : null}
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </>
  );
}

const useStyles = createStyleHook((palette) => ({
  sheet: {
    backgroundColor: palette.raised,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    boxShadow: `0 -4px 24px ${palette.shadow}`,
  },
  content: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm },
  handle: {
    alignSelf: "center",
    backgroundColor: palette.border,
    borderRadius: RADIUS.pill,
    height: 5,
    marginBottom: -SPACE.sm,
    width: 40,
  },
  titleRow: { alignItems: "center", flexDirection: "row", marginRight: -SPACE.sm },
  title: { flex: 1, paddingVertical: SPACE.sm },
}));
