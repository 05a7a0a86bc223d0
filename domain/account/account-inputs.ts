import { z } from 'zod';

import { formatInteger } from '../common/format';

const MAX_DISPLAY_NAME_LENGTH = 50;
const MAX_EMAIL_LENGTH = 254;
export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;
export const SIGN_IN_CODE_LENGTH = 6;
const MAX_CONTACT_MESSAGE_LENGTH = 5000;

const INVALID_EMAIL_MESSAGE = 'Enter an email address like name@example.com.';

/** Contacts and mail apps put zero-width and direction marks around copied addresses and numbers. */
function removeInvisibleCharacters(text: string): string {
  return text.replace(/[\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, '');
}

/** NFKC converts the full-width letters and digits of East Asian keyboards. */
const typedTextSchema = z.string().normalize('NFKC').overwrite(removeInvisibleCharacters).trim();

export const emailSchema = typedTextSchema
  .toLowerCase()
  .min(1, 'Enter your email address.')
  .max(MAX_EMAIL_LENGTH, INVALID_EMAIL_MESSAGE)
  .pipe(z.email({ pattern: z.regexes.html5Email, error: INVALID_EMAIL_MESSAGE }).regex(/@.+\./, INVALID_EMAIL_MESSAGE));

/** The length is counted in code points, so a character outside the Basic Multilingual Plane counts once. */
const displayNameSchema = z
  .string()
  .normalize()
  .overwrite((name) => name.replace(/\s+/g, ' ').trim())
  .refine((name) => removeInvisibleCharacters(name).trim() !== '', 'Enter your name.')
  .refine((name) => [...name].length <= MAX_DISPLAY_NAME_LENGTH, `Use ${MAX_DISPLAY_NAME_LENGTH} characters or fewer.`);

/** Kept as the member grouped it. E.164 allows at most 15 digits. An empty string means no number. */
export const phoneNumberSchema = typedTextSchema
  .overwrite((text) => text.replace(/[\u2010-\u2015]/g, '-').replace(/\s+/g, ' '))
  .regex(/^(\(?\+?(\d[ ().\-/]{0,3}){6,15})?$/, 'Enter a phone number like +1 415 555 0132.');

export const signInCodeSchema = typedTextSchema
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), `Enter the ${SIGN_IN_CODE_LENGTH} digits from the email.`);

export const emailInputSchema = z.object({ email: emailSchema });

export const passwordSignInSchema = emailInputSchema.extend({ password: z.string().min(1, 'Enter your password.') });

export const signUpSchema = emailInputSchema.extend({
  displayName: displayNameSchema,
  password: z
    .string()
    .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
    .max(MAX_PASSWORD_LENGTH, `Use ${MAX_PASSWORD_LENGTH} characters or fewer.`),
});
export type SignUpInput = z.infer<typeof signUpSchema>;

export const profileInputSchema = emailInputSchema.extend({
  displayName: displayNameSchema,
  phoneNumber: phoneNumberSchema,
});
export type ProfileInput = z.infer<typeof profileInputSchema>;

export const contactInputSchema = z.object({
  message: z
    .string()
    .trim()
    .min(1, 'Tell us how we can help.')
    .max(MAX_CONTACT_MESSAGE_LENGTH, `Use ${formatInteger(MAX_CONTACT_MESSAGE_LENGTH)} characters or fewer.`),
});
