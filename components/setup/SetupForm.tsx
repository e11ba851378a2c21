import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useRef, useState } from "react";
import { Keyboard, StyleSheet, type TextInputInstance } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { LayoutPicker } from "@/components/setup/LayoutPicker";
import { PermissionSheet } from "@/components/setup/PermissionSheet";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { ScreenFooter, ScreenScrollView } from "@/components/ui/Screen";
import { TextField } from "@/components/ui/TextField";
import { showToast } from "@/components/ui/toast";
import { UnsavedTextGuard } from "@/components/ui/UnsavedTextGuard";
import { SPACE } from "@/constants/layout";
import { MAX_ROUTE_LABEL_LENGTH } from "@/constants/limits";
import { usePermissionGate } from "@/hooks/usePermissionGate";
import { useServices } from "@/hooks/useServices";
import { translate } from "@/i18n/translate";
import { useSettings } from "@/store/settingsStore";
import { normalizeLabel } from "@/utils/flightTitle";

const LABEL_FIELD_PROPS = {
  autoCapitalize: "words",
  autoCorrect: false,
  maxLength: MAX_ROUTE_LABEL_LENGTH,
} as const;

export function SetupForm({ isFlightActive }: { isFlightActive: boolean }): ReactNode {
  const { recorder } = useServices();
  const defaultLayout = useSettings((settings) => settings.defaultLayout);
  const [layout, setLayout] = useState(defaultLayout);
  const [origin, setOrigin] = useState("");
  const [destination, setDestination] = useState("");
  const destinationRef = useRef<TextInputInstance | null>(null);
  const originLabel = normalizeLabel(origin);
  const destinationLabel = normalizeLabel(destination);

  const begin = useMutation({
    mutationFn: () => recorder.begin({ originLabel, destinationLabel, layout }),
    onError: () => showToast("failure", translate("setup.beginFailed")),
  });
  // A link can open Setup without Start, and a permission can change while Setup is open.
  const gate = usePermissionGate(begin.mutate);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.form}>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <TextField
          {...LABEL_FIELD_PROPS}
          label={translate("common.routeLabels.origin")}
          onChangeText={setOrigin}
          onSubmitEditing={() => destinationRef.current?.focus()}
          placeholder={translate("common.routeLabels.originPlaceholder")}
          returnKeyType="next"
          submitBehavior="submit"
          value={origin}
        />
        <TextField
          {...LABEL_FIELD_PROPS}
          label={translate("common.routeLabels.destination")}
          onChangeText={setDestination}
          placeholder={translate("common.routeLabels.destinationPlaceholder")}
          ref={destinationRef}
          returnKeyType="done"
          value={destination}
        />
        <LayoutPicker onChange={setLayout} selectedLayout={layout} />
        <Banner
          icon="bulb"
          message={translate("setup.tip.message")}
          title={translate("setup.tip.title")}
        />
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          icon="radio-button-on"
          isBusy={gate.isChecking || begin.isPending || isFlightActive}
          label={translate("setup.begin")}
          onPress={() => {
            Keyboard.dismiss();
            gate.start();
          }}
        />
      </ScreenFooter>
      <PermissionSheet gate={gate} />
      <UnsavedTextGuard isEnabled={Boolean(originLabel ?? destinationLabel) && !isFlightActive} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  form: { flex: 1 },
  content: { gap: SPACE.lg, paddingTop: SPACE.sm },
});
