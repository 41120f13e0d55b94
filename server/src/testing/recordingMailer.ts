import type { Mailer, MailMessage } from '../mailer';

export interface RecordingMailer extends Mailer {
  messages: MailMessage[];
  /** Returns the code in the last message to `email`. */
  getSignInCode(email: string): string;
}

export function createRecordingMailer(): RecordingMailer {
  const messages: MailMessage[] = [];
  return {
    messages,
    async sendMail(message) {
      messages.push(message);
    },
    getSignInCode(email) {
      const code = messages
        .findLast(({ to }) => to === email)
        ?.text.match(/\b\d{6}\b/)?.[0];
      if (!code) {
        throw new Error(`no sign-in code was sent to ${email}`);
      }
      return code;
    },
  };
}
