import { type ReactNode, useState } from "react";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ScreenFooter } from "@/components/ui/Screen";
import { CONTENT_COLUMN, SPACE } from "@/constants/layout";
import { createStyleHook } from "@/hooks/usePalette";

interface KeyboardFormProps {
  children: ReactNode;
  footer: ReactNode;
}

/** Keeps `footer` on top of the keyboard, and scrolls `children` to keep the caret above both. */
export function KeyboardForm({ children, footer }: KeyboardFormProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + SPACE.xl}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        // The keyboard's height includes the bottom inset, which the screen already clears.
        offset={{ opened: insets.bottom }}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        style={styles.footer}
      >
        <ScreenFooter>{footer}</ScreenFooter>
      </KeyboardStickyView>
    </>
  );
}

const useStyles = createStyleHook((palette) => ({
  content: { ...CONTENT_COLUMN, gap: SPACE.lg, paddingBottom: SPACE.xl, paddingTop: SPACE.xs },
  footer: { backgroundColor: palette.background },
}));
