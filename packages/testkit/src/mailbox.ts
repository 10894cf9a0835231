import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

export interface Mailbox {
  url: string;
  /** The newest raw message to this address. */
  lastTo(email: string): string | undefined;
  codeFor(email: string): string;
  close(): Promise<void>;
}

/** A real SMTP server on loopback that keeps what it receives. */
export async function startMailbox(port = 0): Promise<Mailbox> {
  const messages = new Map<string, string>();
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      text(stream).then((message) => {
        for (const { address } of envelope.rcptTo) messages.set(address, message);
        done();
      }, done);
    },
  });
  await once(smtp.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    lastTo: (email) => messages.get(email),
    codeFor(email) {
      const code = /\r\n\r\n[^]*?\b(\d{6})\b/.exec(messages.get(email) ?? '')?.[1];
      if (!code) throw new Error(`No code was mailed to ${email}`);
      return code;
    },
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
