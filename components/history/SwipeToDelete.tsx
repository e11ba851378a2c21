import { useRecyclingState } from "@shopify/flash-list";
import { type ReactNode, useLayoutEffect, useRef } from "react";
import { Pressable, StyleSheet } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { HUES, ON_HUE } from "@/constants/colors";
import { RADIUS, SPACE } from "@/constants/layout";
import { translate } from "@/i18n/translate";

interface DeleteActionProps {
  progress: SharedValue<number>;
  isOpen: boolean;
  onPress: () => void;
}

function DeleteAction({ progress, isOpen, onPress }: DeleteActionProps): ReactNode {
  // At rest the red fill would show around the row's rounded corners.
  const fadeStyle = useAnimatedStyle(() => ({ opacity: Math.min(1, progress.get() * 4) }));
  return (
    <Animated.View aria-hidden={!isOpen} style={fadeStyle}>
      <Pressable
        aria-label={translate("history.deleteAction")}
        focusable={isOpen}
        onPress={onPress}
        role="button"
        style={({ pressed }) => [styles.action, pressed && styles.pressed]}
      >
        <Icon color={ON_HUE} name="trash" size={22} />
        <AppText color={ON_HUE} variant="captionStrong">
          {translate("common.delete")}
        </AppText>
      </Pressable>
    </Animated.View>
  );
}

interface SwipeToDeleteProps {
  /** The row closes when the list reuses it for another item. */
  itemId: string;
  onDelete: () => void;
  /** `isOpen` is true from the start of a swipe until the row has closed again. */
  children: (isOpen: boolean) => ReactNode;
}

export function SwipeToDelete({ itemId, onDelete, children }: SwipeToDeleteProps): ReactNode {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isOpen, setIsOpen] = useRecyclingState(false, [itemId]);
  // biome-ignore lint/correctness/useExhaustiveDependencies: a new `itemId` is the trigger.
  useLayoutEffect(() => swipeableRef.current?.reset(), [itemId]);

  function handleDeletePress(): void {
    swipeableRef.current?.close();
    onDelete();
  }

  return (
    <Swipeable
      containerStyle={styles.container}
      onSwipeableClose={() => setIsOpen(false)}
      onSwipeableOpenStartDrag={() => setIsOpen(true)}
      overshootRight={false}
      ref={swipeableRef}
      renderRightActions={(progress) => (
        <DeleteAction isOpen={isOpen} onPress={handleDeletePress} progress={progress} />
      )}
    >
      {children(isOpen)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { overflow: "visible" },
  action: {
    alignItems: "center",
    backgroundColor: HUES.red.fill,
    borderRadius: RADIUS.card,
    flex: 1,
    gap: 2,
    justifyContent: "center",
    marginLeft: SPACE.sm,
    minWidth: 80,
    paddingHorizontal: SPACE.sm,
  },
  pressed: { backgroundColor: HUES.red.edge },
});
