export interface MailMessage {
  to: string;
  replyTo?: string;
  subject: string;
  /** Mail is plain text, so text from members needs no escaping. */
  text: string;
}

export interface Mailer {
  sendMail(message: MailMessage): Promise<void>;
}
