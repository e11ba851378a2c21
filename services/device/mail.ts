import { composeAsync, isAvailableAsync } from "expo-mail-composer";
import { Linking } from "react-native";
import { logFailure } from "@/services/device/logFailure";
import type { MailDraft, MailService } from "@/services/mail";

const LINE_BREAKS = /\r?\n/g;

/** Returns false when the system composer has no mail account or app. */
async function openSystemComposer({ recipient, subject, body }: MailDraft): Promise<boolean> {
  if (!(await isAvailableAsync())) {
    return false;
  }
  await composeAsync({ recipients: recipient ? [recipient] : [], subject, body });
  return true;
}

/** Reaches a third-party mail app on iOS, where the system composer needs Apple Mail. */
async function openMailtoUrl({ recipient, subject, body }: MailDraft): Promise<boolean> {
  // RFC 6068 requires CRLF line breaks.
  const encodedBody = encodeURIComponent(body.replace(LINE_BREAKS, "\r\n"));
  const query = `subject=${encodeURIComponent(subject)}&body=${encodedBody}`;
  await Linking.openURL(`mailto:${recipient ?? ""}?${query}`);
  return true;
}

export const deviceMail: MailService = {
  async openComposer(draft) {
    const isOpened =
      (await openSystemComposer(draft).catch(logFailure("composeAsync"))) ||
      (await openMailtoUrl(draft).catch(logFailure("Linking.openURL")));
    return isOpened ? "opened" : "unavailable";
  },
};
