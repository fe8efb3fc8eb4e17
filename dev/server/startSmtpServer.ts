import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

export interface LocalSmtpServer {
  url: string;
  close(): Promise<void>;
}

/** Accepts mail on a free loopback port and passes the sign-in code of each message to `onCode`. */
export async function startSmtpServer(
  onCode: (email: string, code: string) => void,
): Promise<LocalSmtpServer> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      text(stream)
        .then((message) => {
          const code = /^Subject: (\d+)/m.exec(message)?.[1];
          if (!code) throw new Error('Subject header contains no sign-in code');
          for (const recipient of envelope.rcptTo) onCode(recipient.address, code);
        })
        .then(() => done(), done);
    },
  });
  smtpServer.on('error', (error) => console.error(`SMTP server error: ${error.message}`));
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  return {
    url: `smtp://127.0.0.1:${port}`,
    close: () => new Promise((resolve) => smtpServer.close(() => resolve())),
  };
}
