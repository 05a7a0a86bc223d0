import { z } from 'zod';

import { storefrontSchema } from './storefront';
import { storefrontDefinitionSchema } from './storefront-definition';
import { publishOutcomeSchema } from '../admin/admin-endpoints';
import type { Endpoint } from '../api/endpoint';
import { emptyObjectSchema } from '../common/primitives';

export const getStorefrontEndpoint = {
  method: 'get',
  path: '/v1/storefront',
  access: 'public',
  summary: 'Get the featured title, the shelves and the situation pages',
  request: emptyObjectSchema,
  response: storefrontSchema,
} satisfies Endpoint;

export const publishStorefrontEndpoint = {
  method: 'put',
  path: '/v1/storefront-definition',
  access: 'editor',
  summary: 'Replace the featured title, the shelves and the situation pages',
  request: z.object({ body: storefrontDefinitionSchema }),
  response: z.object({
    outcome: publishOutcomeSchema,
    notices: z.array(z.string()).describe('The length of each situation page, and the items that members do not see.'),
  }),
} satisfies Endpoint;

export const getStorefrontDefinitionEndpoint = {
  method: 'get',
  path: '/v1/storefront-definition',
  access: 'editor',
  summary: 'Get the storefront as it was published; null before the first publication',
  request: emptyObjectSchema,
  response: z.object({ definition: storefrontDefinitionSchema.nullable() }),
} satisfies Endpoint;
