import { createTransport } from 'nodemailer';

/** Shorter than the app's 10 s request timeout, so that the user learns the cause. */
const SMTP_TIMEOUT_MS = 8000;

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html?: string;
}

export interface Mailer {
  sendMail(message: MailMessage): Promise<void>;
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(message) {
      await transport.sendMail({ from, ...message });
    },
  };
}
