export interface Email {
  to: string;
  /** The display name of the sender. By default the product's name. */
  fromName?: string;
  replyTo?: string;
  /** A stable id lets a mail client recognise a message that a retry sent twice. */
  messageId?: string;
  subject: string;
  html: string;
  text: string;
}

export interface Mailer {
  /** Rejects unless the mail server accepts `email`. */
  sendEmail(email: Email): Promise<void>;
}
