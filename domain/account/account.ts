import { z } from 'zod';

import type { Endpoint } from '../api/endpoint';
import { endTimesSchema } from '../billing/end-times';
import { entitlementsSchema } from '../billing/entitlements';
import { emptyObjectSchema, timestampSchema } from '../common/primitives';

export const accountSchema = entitlementsSchema.extend({
  ...endTimesSchema.shape,
  /** The server's time when it resolved the entitlements. Null in an account that a device stored without it. */
  checkedAt: timestampSchema.nullable().default(null),
  id: z.string(),
  email: z.string(),
  emailVerified: z.boolean(),
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
  phoneNumber: z.string().nullable(),
  createdAt: timestampSchema,
});
export type Account = z.infer<typeof accountSchema>;

export const getAccountEndpoint = {
  method: 'get',
  path: '/v1/account',
  access: 'member',
  summary: 'Get the account and its current entitlements',
  request: emptyObjectSchema,
  response: accountSchema,
} satisfies Endpoint;
