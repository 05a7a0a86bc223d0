import type { z } from 'zod';

export type EndpointAccess = 'public' | 'member' | 'editor';

/** The contract of one HTTP route. The server, the app and the editor's client all read the same declaration. */
export interface Endpoint {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** OpenAPI path template, such as `/v1/titles/{titleId}`. */
  path: string;
  access: EndpointAccess;
  summary: string;
  /** An object schema with any of the keys `params`, `query` and `body`. */
  request: z.ZodObject;
  response: z.ZodType;
}

export type EndpointInput<E extends Endpoint> = z.input<E['request']>;
export type EndpointRequest<E extends Endpoint> = z.output<E['request']>;
export type EndpointResponse<E extends Endpoint> = z.output<E['response']>;

export const MAX_MEMBER_BODY_BYTES = 1_000_000;
