import { type ReactNode, use, useEffect, useState } from "react";
import { Keyboard, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FlightOptionList, type FlightSelection } from "@/components/journal/FlightOptionList";
import { AppText } from "@/components/ui/AppText";
import { Backdrop, useOverlayFade } from "@/components/ui/Backdrop";
import { IconButton } from "@/components/ui/IconButton";
import { Overlay, OverlayOpenContext } from "@/components/ui/Overlay";
import { SearchField } from "@/components/ui/SearchField";
import { ErrorState, LoadingState } from "@/components/ui/StateViews";
import { MAX_CONTENT_WIDTH, RADIUS, SPACE } from "@/constants/layout";
import { useFlightReferences } from "@/hooks/useFlightReferences";
import { createStyleHook } from "@/hooks/usePalette";
import { translate } from "@/i18n/translate";

interface FlightPickerPanelProps extends FlightSelection {
  onClose: () => void;
}

/** A full-height sheet, because `Sheet` sizes itself to its content and cannot hold a FlashList. */
export function FlightPicker({
  isOpen,
  ...panelProps
}: FlightPickerPanelProps & { isOpen: boolean }): ReactNode {
  return (
    <Overlay isOpen={isOpen}>
      <FlightPickerPanel {...panelProps} />
    </Overlay>
  );
}

function FlightPickerPanel({ onClose, ...selection }: FlightPickerPanelProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const fadeStyle = useOverlayFade();
  const isOpen = use(OverlayOpenContext);
  const [searchText, setSearchText] = useState("");
  const { data: flights, isError, refetch } = useFlightReferences();
  const title = translate("journal.flightPicker.title");

  useEffect(() => {
    if (!isOpen) {
      Keyboard.dismiss();
    }
  }, [isOpen]);

  const unloadedState = isError ? <ErrorState onRetry={refetch} /> : <LoadingState />;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <Backdrop onDismiss={onClose} />
      <Animated.View
        aria-label={title}
        onAccessibilityEscape={onClose}
        role="dialog"
        style={[styles.panel, { marginTop: insets.top + SPACE.lg }, fadeStyle]}
      >
        <View style={styles.header}>
          <View style={styles.titleRow}>
            <AppText role="heading" style={styles.title} variant="title">
              {title}
            </AppText>
            <IconButton icon="close" label={translate("common.close")} onPress={onClose} />
          </View>
          {flights?.length ? (
            <SearchField
              label={translate("journal.flightPicker.search")}
              onChangeText={setSearchText}
              value={searchText}
            />
          ) : null}
        </View>
        {flights ? (
          <FlightOptionList {...selection} flights={flights} searchText={searchText.trim()} />
        ) : (
          unloadedState
        )}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook((palette) => ({
  container: { alignItems: "center", flex: 1 },
  panel: {
    backgroundColor: palette.raised,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    boxShadow: `0 -4px 24px ${palette.shadow}`,
    flex: 1,
    maxWidth: MAX_CONTENT_WIDTH,
    width: "100%",
  },
  header: { gap: SPACE.sm, padding: SPACE.lg, paddingBottom: SPACE.sm, paddingTop: SPACE.md },
  titleRow: { alignItems: "center", flexDirection: "row", marginRight: -SPACE.sm },
  title: { flex: 1 },
}));
