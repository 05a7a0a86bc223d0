import { z } from 'zod';

import type { Endpoint } from '@/domain/api/endpoint';
import { receiptSchema } from '@/domain/billing/billing';
import { productSchema } from '@/domain/billing/products';

export const FAKE_STORE_NAME = 'fake-store';

/** Each member has a store account of their own, named by their uid. */
const customerParamsSchema = z.object({ customerId: z.string() });
const receiptListSchema = z.object({ receipts: z.array(receiptSchema) });

export const fakeOrderSchema = z.object({
  product: productSchema,
  accountToken: z.string().nullable(),
  isPending: z.boolean(),
});
export type FakeOrder = z.infer<typeof fakeOrderSchema>;

export const createFakeOrderEndpoint = {
  method: 'post',
  path: '/customers/{customerId}/orders',
  access: 'public',
  summary: 'Order a product',
  request: z.object({ params: customerParamsSchema, body: fakeOrderSchema }),
  response: receiptSchema,
} satisfies Endpoint;

export const listFakeReceiptsEndpoint = {
  method: 'get',
  path: '/customers/{customerId}/receipts',
  access: 'public',
  summary: 'Sign a current receipt for each transaction',
  request: z.object({ params: customerParamsSchema }),
  response: receiptListSchema,
} satisfies Endpoint;

export const settleFakeOrdersEndpoint = {
  method: 'post',
  path: '/customers/{customerId}/settlements',
  access: 'public',
  summary: 'Complete the payment of every pending order',
  request: z.object({ params: customerParamsSchema }),
  response: receiptListSchema,
} satisfies Endpoint;
