import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { SIGN_IN_CODE_LENGTH } from '@frimas/domain/api/auth';
import { LOOPBACK_ADDRESS } from './ports';

const SIGN_IN_CODE_PATTERN = new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`);

export interface MailMessage {
  id: string;
  recipient: string;
  subject: string;
  text: string;
  signInCode: string | null;
}

export interface MailInbox {
  smtpUrl: string;
  /** Newest first. */
  listMessages(): MailMessage[];
  stop(): Promise<void>;
}

/** Starts an SMTP server on an ephemeral loopback port. It keeps every message and relays none. */
export async function startMailInbox(): Promise<MailInbox> {
  const { MailDev } = await import('maildev');
  const mailDirectory = await mkdtemp(path.join(tmpdir(), 'frimas-mail-'));
  const mailDev = new MailDev({
    ip: LOOPBACK_ADDRESS,
    smtp: 0,
    disableWeb: true,
    silent: true,
    mailDirectory,
  });
  const { smtp } = await mailDev.start();

  const messages: MailMessage[] = [];
  smtp.on(
    'new',
    ({
      id,
      to,
      subject,
      text = '',
    }: Awaited<ReturnType<typeof smtp.getEmail>>) => {
      messages.unshift({
        id,
        recipient: to.map(({ address }) => address).join(', '),
        subject,
        text,
        signInCode: SIGN_IN_CODE_PATTERN.exec(text)?.[0] ?? null,
      });
    },
  );

  return {
    smtpUrl: `smtp://${LOOPBACK_ADDRESS}:${smtp.getPort()}`,
    listMessages: () => [...messages],
    async stop() {
      await mailDev.stop();
      await rm(mailDirectory, { recursive: true });
    },
  };
}
