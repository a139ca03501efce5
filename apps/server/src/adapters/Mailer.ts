export interface Email {
  to: string;
  subject: string;
  html: string;
  text: string;
}

export interface Mailer {
  /** Rejects unless the mail server accepts `email`. */
  sendEmail(email: Email): Promise<void>;
}
