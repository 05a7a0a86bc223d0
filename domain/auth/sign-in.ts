import { z } from 'zod';

import { emailInputSchema, signInCodeSchema } from '../account/account-inputs';
import type { Endpoint } from '../api/endpoint';
import { emptyObjectSchema } from '../common/primitives';

export const SIGN_IN_CODE_LIFETIME_MIN = 10;

export const codeSignInSchema = emailInputSchema.extend({ code: signInCodeSchema });
export type CodeSignInInput = z.infer<typeof codeSignInSchema>;

export const requestSignInCodeEndpoint = {
  method: 'post',
  path: '/v1/sign-in/code-requests',
  access: 'public',
  summary: 'Email a sign-in code. The response is the same whether or not the address has an account',
  request: z.object({ body: emailInputSchema }),
  response: emptyObjectSchema,
} satisfies Endpoint;

export const signInWithCodeEndpoint = {
  method: 'post',
  path: '/v1/sign-in/code',
  access: 'public',
  summary: 'Exchange an emailed code for a Firebase custom token',
  request: z.object({ body: codeSignInSchema }),
  response: z.object({
    customToken: z.string(),
    /** True when the account was unverified, and so lost its password, passkeys and sessions. */
    wereCredentialsRemoved: z.boolean(),
  }),
} satisfies Endpoint;

export const preparePasswordResetEndpoint = {
  method: 'post',
  path: '/v1/sign-in/password-reset-preparations',
  access: 'public',
  summary: 'Make the passkeys of a verified account outlast a password reset. The response is the same for any address',
  request: z.object({ body: emailInputSchema }),
  response: emptyObjectSchema,
} satisfies Endpoint;
