import { GrpcStatus } from 'firebase-admin/firestore';
import { type Context, Hono, type HonoRequest } from 'hono';
import { cors } from 'hono/cors';
import { routePath } from 'hono/route';

import { ApiError } from '@/domain/api/api-error';
import type { Endpoint } from '@/domain/api/endpoint';
import { replaceLoneSurrogates } from '@/domain/common/text';
import { formatValidationError } from '@/domain/common/validation';

import type { Authenticator } from './authenticate';
import type { GuestRateLimiter } from './guest-rate-limit';
import type { Route } from './route';
import { logError } from '../log-error';

const PREFLIGHT_MAX_AGE_SEC = 7200;
/** A message can quote values of the request. */
const MAX_ERROR_MESSAGE_LENGTH = 10_000;

interface HttpAppOptions {
  authenticator: Authenticator;
  guestRateLimiter?: GuestRateLimiter;
  routes: readonly Route[];
  maxBodyBytes: number;
}

async function readJsonBody(request: HonoRequest, maxBodyBytes: number): Promise<unknown> {
  const text = await request.text();
  if (Buffer.byteLength(text) > maxBodyBytes) {
    throw new ApiError(413, 'body_too_large', `body exceeds the limit of ${maxBodyBytes} bytes`);
  }
  try {
    return JSON.parse(text, (_key, value) => (typeof value === 'string' ? replaceLoneSurrogates(value) : value));
  } catch {
    throw new ApiError(400, 'invalid_request', 'body is not valid JSON');
  }
}

async function parseRequest(endpoint: Endpoint, request: HonoRequest, maxBodyBytes: number): Promise<object> {
  const body = 'body' in endpoint.request.shape ? await readJsonBody(request, maxBodyBytes) : undefined;
  const result = endpoint.request.safeParse({ params: request.param(), query: request.query(), body });
  if (!result.success) throw new ApiError(400, 'invalid_request', formatValidationError(result.error));
  return result.data;
}

function convertToApiError(error: Error, context: Context): ApiError {
  if (error instanceof ApiError) return error;
  if ('code' in error && error.code === GrpcStatus.ABORTED) {
    return new ApiError(503, 'unavailable', 'Firestore transaction was aborted by contention; retry the request');
  }
  // `routePath` is the route's pattern, without the values of its parameters or the query string.
  logError(`${context.req.method} ${routePath(context)} failed`, error);
  return new ApiError(500, 'internal', 'internal server error');
}

function createErrorResponse({ status, code, message, fieldPaths }: ApiError): Response {
  return Response.json({ code, message: message.slice(0, MAX_ERROR_MESSAGE_LENGTH), fieldPaths }, { status });
}

export function createHttpApp({ authenticator, guestRateLimiter, routes, maxBodyBytes }: HttpAppOptions): Hono {
  const app = new Hono();

  // Any origin may call: requests are authorized by a Bearer token and never by a cookie.
  app.use(cors({ maxAge: PREFLIGHT_MAX_AGE_SEC }));

  for (const route of routes) {
    const { endpoint, handleRequest } = route;
    app.on(endpoint.method, endpoint.path.replace(/\{(\w+)\}/g, ':$1'), async ({ req: request }) => {
      const { headers } = request.raw;
      guestRateLimiter?.countRequest(endpoint, headers);
      const member = await authenticator.authenticateRequest(route, headers);
      const input = await parseRequest(endpoint, request, maxBodyBytes);
      // Parsing drops any field that the contract does not declare.
      return Response.json(endpoint.response.parse(await handleRequest({ ...input, member, headers })));
    });
  }

  app.notFound(({ req: request }) =>
    createErrorResponse(new ApiError(404, 'not_found', `no route for ${request.method} ${request.path}`)),
  );
  app.onError((error, context) => createErrorResponse(convertToApiError(error, context)));
  return app;
}
