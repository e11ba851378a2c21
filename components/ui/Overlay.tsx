import { Portal, PortalHost } from "@gorhom/portal";
import { createContext, type ReactNode, useEffect, useId, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { registerOverlay, useOverlayStack } from "@/store/overlayStore";

export const OVERLAY_TRANSITION_MS = 200;
const HOST_NAME = "overlays";

/** False while the enclosing overlay plays its exit transition. */
export const OverlayOpenContext = createContext(false);

/**
 * Draws overlays above `children`, which screen readers skip meanwhile. A native Modal would hide
 * toasts, and iOS drops one that is presented while another is being dismissed.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const isCovered = useOverlayStack(({ overlayIds }) => overlayIds.length > 0);
  return (
    <>
      <View aria-hidden={isCovered} collapsable={false} style={styles.content}>
        {children}
      </View>
      <PortalHost name={HOST_NAME} />
    </>
  );
}

interface OverlayProps {
  isOpen: boolean;
  /** Renders in the host, one commit late: a text input's state must live inside `children`. */
  children: ReactNode;
}

export function Overlay({ isOpen, children }: OverlayProps): ReactNode {
  const overlayId = useId();
  const isOnTop = useOverlayStack(({ overlayIds }) => overlayIds.at(-1) === overlayId);
  // The last open content stays on screen during the exit transition.
  const [shown, setShown] = useState({ children: null as ReactNode, openCount: 0, isOpen: false });
  if (isOpen && !(shown.isOpen && shown.children === children)) {
    setShown({ children, isOpen, openCount: shown.openCount + (shown.isOpen ? 0 : 1) });
  } else if (!isOpen && shown.isOpen) {
    setShown({ ...shown, isOpen });
  }

  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
      return registerOverlay(overlayId);
    }
    const exitTimer = setTimeout(
      () => setShown((current) => (current.children ? { ...current, children: null } : current)),
      OVERLAY_TRANSITION_MS
    );
    return () => clearTimeout(exitTimer);
  }, [isOpen, overlayId]);

  if (!shown.children) {
    return null;
  }
  return (
    <Portal hostName={HOST_NAME} key={shown.openCount}>
      <View
        aria-hidden={!isOnTop}
        collapsable={false}
        key={`${overlayId}-${shown.openCount}`}
        style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
      >
        <OverlayOpenContext value={isOpen}>{shown.children}</OverlayOpenContext>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  closing: { pointerEvents: "none" },
});
