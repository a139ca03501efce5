import type { SharedFile } from './Sharing.ts';

export interface EmailDraft {
  to: string;
  subject: string;
  body: string;
  attachment: SharedFile;
}

export interface MailComposer {
  /** False when the device has no mail account or no mail app. */
  isAvailable(): Promise<boolean>;
  /** Resolves to false if the walker cancelled the email or saved it as a draft, which only iOS reports. */
  composeEmail(draft: EmailDraft): Promise<boolean>;
}
