import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { TextField } from "@/components/ui/TextField";
import { UnsavedTextGuard } from "@/components/ui/UnsavedTextGuard";
import { SPACE } from "@/constants/layout";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useServices } from "@/hooks/useServices";
import { translate } from "@/i18n/translate";

/** The message can travel in a mailto: link, which mail apps cut off when it is very long. */
const MAX_MESSAGE_LENGTH = 2000;

export function SupportForm(): ReactNode {
  const { appInfo, mail } = useServices();
  const { supportEmail, version } = appInfo;
  const [message, setMessage] = useState("");
  const compose = useMutation({
    mutationFn: (body: string) =>
      mail.openComposer({
        recipient: supportEmail,
        subject: translate("more.about.subject", { version }),
        body,
      }),
  });
  const isInMailApp = compose.data === "opened" && compose.variables === message;

  return (
    <View style={styles.form}>
      <TextField
        label={translate("more.about.messageLabel")}
        maxLength={MAX_MESSAGE_LENGTH}
        multiline
        onChangeText={setMessage}
        placeholder={translate("more.about.messagePlaceholder")}
        style={styles.input}
        value={message}
      />
      {compose.isError || compose.data === "unavailable" ? (
        <NoMailAppBanner supportEmail={supportEmail} />
      ) : null}
      <Button
        icon="mail"
        isBusy={compose.isPending}
        label={translate("more.about.send")}
        onPress={() => {
          Keyboard.dismiss();
          compose.mutate(message);
        }}
      />
      <AppText tone="secondaryText" variant="caption">
        {supportEmail
          ? translate("more.about.sendHint", { email: supportEmail })
          : translate("more.about.sendHintWithoutAddress")}
      </AppText>
      <UnsavedTextGuard isEnabled={message.trim() !== "" && !isInMailApp} />
    </View>
  );
}

function NoMailAppBanner({ supportEmail }: { supportEmail: string | null }): ReactNode {
  useAnnouncement(translate("more.about.noMailAppTitle"));
  const messageKey = supportEmail ? "noMailAppMessage" : "noMailAppMessageWithoutAddress";
  return (
    <View role="alert">
      <Banner
        message={translate(`more.about.${messageKey}`)}
        title={translate("more.about.noMailAppTitle")}
        tone="caution"
      >
        {supportEmail ? (
          <AppText selectable variant="smallStrong">
            {supportEmail}
          </AppText>
        ) : null}
      </Banner>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACE.md },
  input: { maxHeight: 200, minHeight: 120, textAlignVertical: "top" },
});
