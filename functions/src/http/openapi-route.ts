import { z } from 'zod';

import { getOpenApiDocumentEndpoint } from '@/domain/admin/admin-endpoints';
import { apiErrorBodySchema } from '@/domain/api/api-error';
import type { Endpoint } from '@/domain/api/endpoint';

import { createRoute, type Route } from './route';

const SECURITY_SCHEMES = {
  memberToken: { type: 'http', scheme: 'bearer', description: 'A Firebase ID token' },
  editorToken: { type: 'http', scheme: 'bearer', description: 'A Firebase ID token with the "editor" claim' },
};

function convertSchema(schema: z.ZodType, io: 'input' | 'output'): z.core.JSONSchema.BaseSchema {
  const { $schema: _dialect, ...jsonSchema } = z.toJSONSchema(schema, { io });
  return jsonSchema;
}

function describeContent(schema: z.ZodType, io: 'input' | 'output'): object {
  return { 'application/json': { schema: convertSchema(schema, io) } };
}

function describeParameters(schema: z.ZodType | undefined, location: 'path' | 'query'): object[] {
  if (!schema) return [];
  const { properties = {}, required = [] } = convertSchema(schema, 'input');
  return Object.entries(properties).map(([name, parameterSchema]) => ({
    name,
    in: location,
    required: required.includes(name),
    schema: parameterSchema,
  }));
}

function describeOperation({ access, summary, request, response }: Endpoint): object {
  const { params, query, body } = request.shape;
  return {
    summary,
    security: access === 'public' ? [] : [{ [`${access}Token`]: [] }],
    parameters: [...describeParameters(params, 'path'), ...describeParameters(query, 'query')],
    ...(body && { requestBody: { required: true, content: describeContent(body, 'input') } }),
    responses: {
      200: { description: 'Success', content: describeContent(response, 'output') },
      default: { description: 'Refusal or failure', content: describeContent(apiErrorBodySchema, 'output') },
    },
  };
}

function createOpenApiDocument(title: string, routes: readonly Route[]): Record<string, unknown> {
  const paths: Record<string, object> = {};
  for (const { endpoint } of routes) {
    paths[endpoint.path] = { ...paths[endpoint.path], [endpoint.method]: describeOperation(endpoint) };
  }
  return {
    openapi: '3.1.0',
    info: { title, version: '1' },
    // Relative to this document, so it is right wherever the function is deployed.
    servers: [{ url: '..' }],
    components: { securitySchemes: SECURITY_SCHEMES },
    paths,
  };
}

/** Serves a document generated from the same declarations that validate the requests of `routes`. */
export function createOpenApiRoute(title: string, routes: readonly Route[]): Route {
  let document: Record<string, unknown> | undefined;
  return createRoute(getOpenApiDocumentEndpoint, async () => (document ??= createOpenApiDocument(title, routes)));
}
