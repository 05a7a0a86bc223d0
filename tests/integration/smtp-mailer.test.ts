import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import PostalMime, { type Email } from 'postal-mime';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

import { LOOPBACK_HOST } from '@/dev/addresses';
import { parseSettings } from '@/domain/common/validation';
import { createSmtpMailer, smtpSettingsSchema } from '@/functions/src/mail/smtp-mailer';

import { createLoopbackCertificate } from './support/loopback-certificate';

const MESSAGE = { to: 'maya@cairnway.test', subject: 'Café', text: 'You’re in.\n.\n<b>Welcome</b>\n' };
const WITHOUT_TLS = { disabledCommands: ['STARTTLS'], allowInsecureAuth: true };

let smtpServer: SMTPServer;

afterEach((done) => smtpServer.close(done));

/** Returns what the server receives, and the options that production derives from settings that name it. */
async function startSmtpServer(serverOptions: SMTPServerOptions = {}) {
  const logins: { username?: string; password?: string | null; isEncrypted: boolean }[] = [];
  const deliveries: { recipients: string[]; email: Email }[] = [];
  const certificate = await createLoopbackCertificate();
  smtpServer = new SMTPServer({
    ...certificate,
    disableReverseLookup: true,
    onAuth({ username, password }, session, callback) {
      logins.push({ username, password, isEncrypted: session.secure });
      callback(null, { user: username });
    },
    async onData(stream, { envelope }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      deliveries.push({ recipients, email: await PostalMime.parse(await buffer(stream)) });
      callback();
    },
    ...serverOptions,
  });
  // The server emits an error when a client refuses its certificate.
  smtpServer.on('error', () => {});
  await once(smtpServer.listen(0, LOOPBACK_HOST), 'listening');

  const options = parseSettings(smtpSettingsSchema, {
    SMTP_HOST: LOOPBACK_HOST,
    SMTP_PORT: String((smtpServer.server.address() as AddressInfo).port),
    SMTP_USER: 'cairnway',
    SMTP_PASSWORD: 'test password',
    MAIL_FROM: 'Cairnway <hello@cairnway.test>',
  });
  const trustingOptions = { ...options, tls: { ca: certificate.cert } };
  return { options, trustingOptions, logins, deliveries };
}

test('delivers a message as plain text, unchanged', async () => {
  const { trustingOptions, deliveries } = await startSmtpServer();

  await createSmtpMailer(trustingOptions).sendMail({ ...MESSAGE, replyTo: 'noor@cairnway.test' });

  expect(deliveries).toMatchObject([
    {
      recipients: ['maya@cairnway.test'],
      email: {
        from: { name: 'Cairnway', address: 'hello@cairnway.test' },
        replyTo: [{ address: 'noor@cairnway.test' }],
        subject: 'Café',
        text: 'You’re in.\n.\n<b>Welcome</b>\n',
      },
    },
  ]);
});

test('sends the credentials only after encrypting the connection', async () => {
  const { trustingOptions, logins } = await startSmtpServer({ allowInsecureAuth: true });

  await createSmtpMailer(trustingOptions).sendMail(MESSAGE);

  expect(logins).toEqual([{ username: 'cairnway', password: 'test password', isEncrypted: true }]);
});

test('a line break in the subject does not add a header', async () => {
  const { trustingOptions, deliveries } = await startSmtpServer();

  await createSmtpMailer(trustingOptions).sendMail({ ...MESSAGE, subject: 'Hello\r\nBcc: other@cairnway.test' });

  expect(deliveries).toMatchObject([
    { recipients: ['maya@cairnway.test'], email: { subject: 'Hello Bcc: other@cairnway.test' } },
  ]);
});

test('fails when the server refuses the recipient', async () => {
  const { trustingOptions } = await startSmtpServer({
    onRcptTo: (_address, _session, callback) => callback(new Error('mailbox is full')),
  });

  await expect(createSmtpMailer(trustingOptions).sendMail(MESSAGE)).rejects.toThrow('mailbox is full');
});

test('production settings refuse a server without TLS', async () => {
  const { options, logins } = await startSmtpServer(WITHOUT_TLS);

  await expect(createSmtpMailer(options).sendMail(MESSAGE)).rejects.toMatchObject({ code: 'ETLS' });
  expect(logins).toEqual([]);
});

test('production settings refuse an untrusted certificate', async () => {
  const { options, logins } = await startSmtpServer();

  await expect(createSmtpMailer(options).sendMail(MESSAGE)).rejects.toThrow('certificate');
  expect(logins).toEqual([]);
});
