import { storefrontSchema } from './storefront';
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
