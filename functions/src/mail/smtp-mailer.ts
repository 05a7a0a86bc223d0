import { createTransport } from 'nodemailer';
import { z } from 'zod';

import type { Mailer } from './mailer';

/** The library's defaults are longer than a function may run. */
const TIMEOUTS_MS = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 20_000 };

interface SmtpOptions {
  host: string;
  port: number;
  from: string;
  requireTLS: boolean;
  auth?: { user: string; pass: string };
}

export const smtpSettingsSchema = z
  .object({
    SMTP_HOST: z.string().min(1),
    SMTP_PORT: z.coerce.number().int().positive(),
    SMTP_USER: z.string().min(1),
    SMTP_PASSWORD: z.string().min(1),
    MAIL_FROM: z.string().min(1),
  })
  .transform((settings): SmtpOptions => ({
    host: settings.SMTP_HOST,
    port: settings.SMTP_PORT,
    from: settings.MAIL_FROM,
    requireTLS: true,
    auth: { user: settings.SMTP_USER, pass: settings.SMTP_PASSWORD },
  }));

export function createSmtpMailer({ from, ...connectionOptions }: SmtpOptions): Mailer {
  const transport = createTransport({ ...connectionOptions, ...TIMEOUTS_MS });
  return {
    async sendMail(message) {
      await transport.sendMail({ ...message, from });
    },
  };
}
