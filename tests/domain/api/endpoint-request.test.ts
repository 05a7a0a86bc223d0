import { z } from 'zod';

import type { Endpoint } from '@/domain/api/endpoint';
import { sendEndpointRequest } from '@/domain/api/endpoint-request';

const endpoint = {
  method: 'get',
  path: '/v1/shelf',
  access: 'public',
  summary: 'A test route',
  request: z.object({}),
  response: z.object({
    plan: z.enum(['none']),
    items: z.array(z.object({ id: z.string(), formats: z.array(z.enum(['ebook'])), kind: z.enum(['title']) })),
  }),
} satisfies Endpoint;

const ITEM = { id: 'one', formats: ['ebook'], kind: 'title' };

function receiveResponse(body: object) {
  return sendEndpointRequest(endpoint, {}, { baseUrl: 'https://api.test', fetch: async () => Response.json(body) });
}

test('a request carries the version of the app', async () => {
  const fetch = jest.fn(async (_url: string, _init: RequestInit) => Response.json({ plan: 'none', items: [] }));

  await sendEndpointRequest(endpoint, {}, { baseUrl: 'https://api.test', fetch });

  expect(fetch.mock.calls[0]?.[1].headers).toEqual({ 'X-App-Version': expect.stringMatching(/^\d+\.\d+\.\d+$/) });
});

test('a list omits an entry of an unknown kind', async () => {
  const { items } = await receiveResponse({ plan: 'none', items: [{ ...ITEM, id: 'new', kind: 'podcast' }, ITEM] });

  expect(items).toEqual([ITEM]);
});

test('an entry stays when only a value in its own list is unknown', async () => {
  const { items } = await receiveResponse({ plan: 'none', items: [{ ...ITEM, formats: ['video', 'ebook'] }] });

  expect(items).toEqual([ITEM]);
});

test('an unknown value outside any list is an error with its own code', async () => {
  await expect(receiveResponse({ plan: 'team', items: [] })).rejects.toMatchObject({ code: 'unknown_value' });
});

test('a malformed entry fails the response', async () => {
  await expect(receiveResponse({ plan: 'none', items: [{ ...ITEM, id: 1 }] })).rejects.toThrow(z.ZodError);
});
