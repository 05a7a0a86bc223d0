import { z } from 'zod';

import { accountSchema } from './account';
import { contactInputSchema, phoneNumberSchema } from './account-inputs';
import type { Endpoint } from '../api/endpoint';
import { passkeySchema } from '../auth/passkeys';
import { emptyObjectSchema, timestampSchema } from '../common/primitives';

export const MAX_AVATAR_BYTES = 5_000_000;
export const AVATAR_SIZE_PX = 512;
export const MAX_CHECKED_UID_COUNT = 20;

/** Firebase accepts a uid of 1 to 128 characters. */
const uidSchema = z.string().min(1).max(128);

export const setPhoneNumberEndpoint = {
  method: 'put',
  path: '/v1/account/phone-number',
  access: 'member',
  summary: 'Set the phone number. An empty string removes it',
  request: z.object({ body: z.object({ phoneNumber: phoneNumberSchema }) }),
  response: emptyObjectSchema,
} satisfies Endpoint;

export const createAvatarUploadEndpoint = {
  method: 'post',
  path: '/v1/account/avatar-uploads',
  access: 'member',
  summary: 'Get a signed URL to which the app puts a photo',
  request: emptyObjectSchema,
  response: z.object({ uploadUrl: z.string() }),
} satisfies Endpoint;

export const publishAvatarEndpoint = {
  method: 'post',
  path: '/v1/account/avatars',
  access: 'member',
  summary: 'Check the type and size of the uploaded photo and give it a public URL',
  request: emptyObjectSchema,
  response: z.object({ avatarUrl: z.string() }),
} satisfies Endpoint;

export const deleteUnusedAvatarsEndpoint = {
  method: 'delete',
  path: '/v1/account/unused-avatars',
  access: 'member',
  summary: 'Delete every avatar except the one that the profile names',
  request: emptyObjectSchema,
  response: emptyObjectSchema,
} satisfies Endpoint;

export const sendContactMessageEndpoint = {
  method: 'post',
  path: '/v1/contact-messages',
  access: 'member',
  summary: 'Mail a message to support, with the contact info of the account',
  request: z.object({ body: contactInputSchema }),
  response: emptyObjectSchema,
} satisfies Endpoint;

export const exportAccountEndpoint = {
  method: 'get',
  path: '/v1/account/export',
  access: 'member',
  summary: 'Get everything that is stored about the member',
  request: emptyObjectSchema,
  response: z.object({
    exportedAt: timestampSchema,
    account: accountSchema,
    passkeys: z.array(passkeySchema),
    /** The fields of `users/{uid}` and of every document under it, by document path. */
    documents: z.record(z.string(), z.unknown()),
  }),
} satisfies Endpoint;

export const deleteAccountEndpoint = {
  method: 'delete',
  path: '/v1/account',
  access: 'member',
  summary: 'Delete the account and its data. Needs a recent sign-in',
  request: emptyObjectSchema,
  response: emptyObjectSchema,
} satisfies Endpoint;

export const findDeletedAccountsEndpoint = {
  method: 'post',
  path: '/v1/deleted-accounts/lookup',
  access: 'public',
  summary: 'Get which of the uids that a device holds data for no longer have an account',
  request: z.object({ body: z.object({ uids: z.array(uidSchema).min(1).max(MAX_CHECKED_UID_COUNT) }) }),
  response: z.object({ deletedUids: z.array(uidSchema) }),
} satisfies Endpoint;
