import { ApiError, apiErrorBodySchema, NetworkError } from './api-error';
import { APP_VERSION, APP_VERSION_HEADER } from './app-version';
import type { Endpoint, EndpointInput, EndpointResponse } from './endpoint';
import { isUnknownValueIssue, parseKnownValues } from '../common/parse-known-values';
import { replaceLoneSurrogates } from '../common/text';

export type FetchFunction = (url: string, init: RequestInit) => Promise<Response>;

export interface RequestOptions {
  fetch: FetchFunction;
  baseUrl: string;
  idToken?: string;
  signal?: AbortSignal;
}

interface RequestParts {
  params?: Record<string, string>;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
}

function buildRequestPath(pathTemplate: string, { params = {}, query = {} }: RequestParts): string {
  const path = pathTemplate.replace(/\{(\w+)\}/g, (_match, name: string) => encodeURIComponent(String(params[name])));
  const queryEntries = Object.entries(query)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => [name, replaceLoneSurrogates(String(value))]);
  return queryEntries.length > 0 ? `${path}?${new URLSearchParams(queryEntries)}` : path;
}

function createResponseError(response: Response, responseText: string): ApiError {
  // Load balancers and the Cloud Functions runtime answer with HTML or plain text.
  const isJson = response.headers.get('Content-Type')?.includes('application/json');
  const errorBody = isJson ? apiErrorBodySchema.safeParse(JSON.parse(responseText)).data : undefined;
  return new ApiError(
    response.status,
    errorBody?.code ?? 'unexpected_response',
    errorBody?.message ?? `unexpected response with status ${response.status}`,
    errorBody?.fieldPaths,
  );
}

function parseResponse(endpoint: Endpoint, response: Response, responseText: string): unknown {
  const { data, error } = parseKnownValues(endpoint.response, JSON.parse(responseText));
  if (!error) return data;
  if (!error.issues.some(isUnknownValueIssue)) throw error;
  throw new ApiError(response.status, 'unknown_value', `response of "${endpoint.path}" holds an unknown value`);
}

/** Sends one request and validates its response. Throws `ApiError` for a refusal and `NetworkError` for no response. */
export async function sendEndpointRequest<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  { fetch, baseUrl, idToken, signal }: RequestOptions,
): Promise<EndpointResponse<E>> {
  const parts = input as RequestParts;
  const method = endpoint.method.toUpperCase();
  const path = buildRequestPath(endpoint.path, parts);
  const headers = {
    [APP_VERSION_HEADER]: APP_VERSION,
    ...(idToken !== undefined && { Authorization: `Bearer ${idToken}` }),
    ...(parts.body !== undefined && { 'Content-Type': 'application/json' }),
  };

  let response: Response;
  let responseText: string;
  try {
    response = await fetch(baseUrl + path, { method, headers, body: JSON.stringify(parts.body), signal });
    responseText = await response.text();
  } catch (cause) {
    throw new NetworkError(`${method} ${baseUrl}${path} received no response`, { cause });
  }

  if (!response.ok) throw createResponseError(response, responseText);
  return parseResponse(endpoint, response, responseText) as EndpointResponse<E>;
}
