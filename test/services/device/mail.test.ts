import { composeAsync, isAvailableAsync } from "expo-mail-composer";
import { Linking } from "react-native";
import { deviceMail } from "@/services/device/mail";
import { createCodedError, silenceWarnings } from "@/test/services/device/mocks/platform";

jest.mock("expo-mail-composer", () => ({ composeAsync: jest.fn(), isAvailableAsync: jest.fn() }));

const DRAFT = { recipient: "support@example.com", subject: "Wingtrace", body: "Hello" };

beforeEach(() => {
  silenceWarnings();
  jest.mocked(isAvailableAsync).mockResolvedValue(true);
  jest.mocked(composeAsync).mockReset().mockResolvedValue({ status: "cancelled" });
  jest.mocked(Linking.openURL).mockReset().mockResolvedValue(true);
});

test("opens the system composer with the draft, and nothing else", async () => {
  expect(await deviceMail.openComposer(DRAFT)).toBe("opened");

  expect(composeAsync).toHaveBeenCalledWith({
    recipients: [DRAFT.recipient],
    subject: DRAFT.subject,
    body: DRAFT.body,
  });
  expect(Linking.openURL).not.toHaveBeenCalled();
});

test("a draft without a recipient has an empty recipient list", async () => {
  await deviceMail.openComposer({ ...DRAFT, recipient: null });

  expect(composeAsync).toHaveBeenCalledWith(expect.objectContaining({ recipients: [] }));
});

test("falls back to a mailto URL when the composer rejects", async () => {
  jest.mocked(composeAsync).mockRejectedValue(createCodedError("ERR_CANNOT_SEND_MAIL"));

  expect(await deviceMail.openComposer(DRAFT)).toBe("opened");
  expect(Linking.openURL).toHaveBeenCalledWith(
    "mailto:support@example.com?subject=Wingtrace&body=Hello"
  );
});

test("the user's text cannot add a field to the mailto URL", async () => {
  jest.mocked(isAvailableAsync).mockResolvedValue(false);
  await deviceMail.openComposer({ ...DRAFT, body: "a&bcc=b@example.com\n#✈️" });

  const [[url]] = jest.mocked(Linking.openURL).mock.calls;
  expect(Object.fromEntries(new URLSearchParams(url.split("?")[1]))).toEqual({
    subject: "Wingtrace",
    body: "a&bcc=b@example.com\r\n#✈️",
  });
});

test("is unavailable when no app handles mail", async () => {
  jest.mocked(isAvailableAsync).mockResolvedValue(false);
  jest.mocked(Linking.openURL).mockRejectedValue(new Error("Unable to open URL"));

  expect(await deviceMail.openComposer(DRAFT)).toBe("unavailable");
});
