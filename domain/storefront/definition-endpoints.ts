import { z } from 'zod';

import { storefrontDefinitionSchema } from './storefront-definition';
import { publishOutcomeSchema } from '../admin/admin-endpoints';
import type { Endpoint } from '../api/endpoint';
import { emptyObjectSchema } from '../common/primitives';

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
