import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

export const REFUSED_EMAIL = 'refused@example.ca';

export interface TestSmtpServer {
  url: string;
  /** The source of each accepted message, headers included. */
  messages: string[];
  close(): Promise<void>;
}

/** Starts an SMTP server on loopback. It refuses `REFUSED_EMAIL` with a reply that quotes the address. */
export async function startSmtpServer(port = 0): Promise<TestSmtpServer> {
  const messages: string[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, callback) {
      callback(
        address === REFUSED_EMAIL
          ? new Error(`no mailbox for ${address}`)
          : null,
      );
    },
    async onData(stream, _session, callback) {
      messages.push(await text(stream));
      callback();
    },
  });
  const socket = smtpServer.listen(port, '127.0.0.1');
  await once(socket, 'listening');
  return {
    url: `smtp://127.0.0.1:${(socket.address() as AddressInfo).port}`,
    messages,
    close: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
