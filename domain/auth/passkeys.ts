import { z } from 'zod';

import type { Endpoint } from '../api/endpoint';
import { emptyObjectSchema, idSchema, timestampSchema } from '../common/primitives';

export const MAX_PASSKEY_COUNT = 10;

export const passkeySchema = z.object({
  id: idSchema,
  /** The kind of device that created it, such as "iPhone". */
  deviceName: z.string().min(1).max(50),
  createdAt: timestampSchema,
  lastUsedAt: timestampSchema.nullable(),
});
export type Passkey = z.infer<typeof passkeySchema>;

// The four schemas below are the parts of WebAuthn's JSON types that both iOS and Android read and return.

const credentialTypeSchema = z.literal('public-key');
const descriptorSchema = z.object({ id: z.string().min(1), type: credentialTypeSchema });

const registrationOptionsSchema = z.object({
  challenge: z.string(),
  rp: z.object({ id: z.string(), name: z.string() }),
  user: z.object({ id: z.string(), name: z.string(), displayName: z.string() }),
  pubKeyCredParams: z.array(z.object({ alg: z.int(), type: credentialTypeSchema })),
  excludeCredentials: z.array(descriptorSchema),
  authenticatorSelection: z.object({
    residentKey: z.literal('required'),
    requireResidentKey: z.literal(true),
    userVerification: z.literal('required'),
  }),
});
export type RegistrationOptions = z.infer<typeof registrationOptionsSchema>;

export const registrationSchema = descriptorSchema.extend({
  response: z.object({ clientDataJSON: z.string(), attestationObject: z.string() }),
});
export type Registration = z.infer<typeof registrationSchema>;

const assertionOptionsSchema = z.object({
  challenge: z.string(),
  rpId: z.string(),
  userVerification: z.literal('required'),
});
export type AssertionOptions = z.infer<typeof assertionOptionsSchema>;

export const assertionSchema = descriptorSchema.extend({
  response: z.object({ clientDataJSON: z.string(), authenticatorData: z.string(), signature: z.string() }),
});
export type Assertion = z.infer<typeof assertionSchema>;

export const listPasskeysEndpoint = {
  method: 'get',
  path: '/v1/passkeys',
  access: 'member',
  summary: 'List the passkeys of the account, oldest first',
  request: emptyObjectSchema,
  response: z.object({ passkeys: z.array(passkeySchema) }),
} satisfies Endpoint;

export const createRegistrationOptionsEndpoint = {
  method: 'post',
  path: '/v1/passkeys/options',
  access: 'member',
  summary: 'Start adding a passkey. Needs a recent sign-in',
  request: emptyObjectSchema,
  response: registrationOptionsSchema,
} satisfies Endpoint;

export const addPasskeyEndpoint = {
  method: 'post',
  path: '/v1/passkeys',
  access: 'member',
  summary: 'Verify and store a new passkey',
  request: z.object({ body: passkeySchema.pick({ deviceName: true }).extend({ registration: registrationSchema }) }),
  response: passkeySchema,
} satisfies Endpoint;

export const deletePasskeyEndpoint = {
  method: 'delete',
  path: '/v1/passkeys/{passkeyId}',
  access: 'member',
  summary: 'Remove a passkey',
  request: z.object({ params: z.object({ passkeyId: idSchema }) }),
  response: emptyObjectSchema,
} satisfies Endpoint;

export const createAssertionOptionsEndpoint = {
  method: 'post',
  path: '/v1/sign-in/passkey-options',
  access: 'public',
  summary: 'Start signing in with a passkey',
  request: emptyObjectSchema,
  response: assertionOptionsSchema,
} satisfies Endpoint;

export const signInWithPasskeyEndpoint = {
  method: 'post',
  path: '/v1/sign-in/passkey',
  access: 'public',
  summary: 'Exchange a passkey assertion for a Firebase custom token',
  request: z.object({ body: assertionSchema }),
  response: z.object({ uid: z.string(), customToken: z.string() }),
} satisfies Endpoint;
