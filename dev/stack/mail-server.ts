import { once } from 'node:events';
import { appendFile, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

import type { MailMessage } from '@/functions/src/mail/mailer';

import { DEV_PORTS, LOOPBACK_HOST } from '../addresses';
import { DEV_OUTPUT_DIRECTORY } from './paths';

const MAILBOX_PATH = path.join(DEV_OUTPUT_DIRECTORY, 'mailbox.jsonl');

async function receiveMail(stream: Readable): Promise<void> {
  const { to, subject = '', text = '' } = await PostalMime.parse(await buffer(stream));
  const message: MailMessage = { to: to?.[0]?.address ?? '', subject, text };
  console.log(`\nMail to ${message.to}: ${subject}\n${text}`);
  await appendFile(MAILBOX_PATH, `${JSON.stringify(message)}\n`);
}

/** Starts an SMTP server that prints each message and keeps it for `readMailbox`. */
export async function startMailServer(): Promise<void> {
  await writeFile(MAILBOX_PATH, '');
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, _session, callback) => void receiveMail(stream).then(() => callback(), callback),
  });
  await once(server.listen(DEV_PORTS.smtp, LOOPBACK_HOST), 'listening');
}

/** Returns the messages sent to `address` since the server started, oldest first. */
export async function readMailbox(address: string): Promise<MailMessage[]> {
  const lines = (await readFile(MAILBOX_PATH, 'utf8')).split('\n').filter(Boolean);
  return lines.map((line): MailMessage => JSON.parse(line)).filter((message) => message.to === address);
}
