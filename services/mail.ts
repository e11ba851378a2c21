export interface MailDraft {
  recipient: string | null;
  subject: string;
  body: string;
}

export interface MailService {
  /** "opened" does not mean sent: neither platform reports that reliably. */
  openComposer: (draft: MailDraft) => Promise<"opened" | "unavailable">;
}
