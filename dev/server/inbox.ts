import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const MAX_MESSAGE_COUNT = 1000;
const CLOSE_TIMEOUT_MS = 100;

export interface InboxMessage {
  to: string;
  subject: string;
  text: string;
  receivedAt: string;
}

export interface Inbox {
  port: number;
  /** Newest first. */
  getMessages(): InboxMessage[];
  stop(): Promise<void>;
}

/** Starts an SMTP server on loopback that keeps mail in memory. Port 0 selects a free port. */
export async function startInbox(
  port: number,
  onMessage?: (message: InboxMessage) => void,
): Promise<Inbox> {
  let messages: InboxMessage[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: CLOSE_TIMEOUT_MS,
    onData(stream, session, acknowledge) {
      simpleParser(stream).then((mail) => {
        const message: InboxMessage = {
          to: session.envelope.rcptTo.map((recipient) => recipient.address).join(', '),
          subject: mail.subject ?? '',
          text: mail.text ?? '',
          receivedAt: new Date().toISOString(),
        };
        messages = [message, ...messages].slice(0, MAX_MESSAGE_COUNT);
        onMessage?.(message);
        acknowledge();
      }, acknowledge);
    },
  });
  // SMTPServer emits a client's connection reset as its own error, which would end the process.
  // A listen failure still rejects below.
  smtpServer.on('error', () => undefined);
  const listener = smtpServer.listen(port, '127.0.0.1');
  await once(listener, 'listening');

  return {
    port: (listener.address() as AddressInfo).port,
    getMessages: () => messages,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
