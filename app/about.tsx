import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { AppIdentity } from "@/components/more/AppIdentity";
import { Credits } from "@/components/more/Credits";
import { SupportForm } from "@/components/more/SupportForm";
import { StackHeader } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";
import { CONTENT_COLUMN, SPACE } from "@/constants/layout";
import { translate } from "@/i18n/translate";

export default function AboutRoute(): ReactNode {
  return (
    <Screen>
      <StackHeader title={translate("more.about.title")} />
      <KeyboardAwareScrollView
        bottomOffset={SPACE.xxl}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
      >
        <AppIdentity />
        <SupportForm />
        <Credits />
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, gap: SPACE.xl, paddingBottom: SPACE.lg, paddingTop: SPACE.sm },
});
