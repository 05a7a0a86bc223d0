import type { Endpoint, EndpointRequest, EndpointResponse } from '@/domain/api/endpoint';

/** The caller, as stated by a verified ID token. */
export interface Member {
  uid: string;
  email: string;
  emailVerified: boolean;
  /** When the member last entered a credential. Refreshing the token does not change it. */
  authenticatedAt: number;
}

export type RouteRequest<E extends Endpoint> = EndpointRequest<E> & {
  member: E['access'] extends 'public' ? null : Member;
  headers: Headers;
};

export interface Route {
  endpoint: Endpoint;
  /** Set by `allowCachedSession`. Without it, every request checks the session with Firebase Auth. */
  allowsCachedSession?: boolean;
  handleRequest(request: { member: Member | null; headers: Headers }): Promise<unknown>;
}

/** Binds a handler to an endpoint. `createHttpApp` authenticates and validates before it calls the handler. */
export function createRoute<E extends Endpoint>(
  endpoint: E,
  handleRequest: (request: RouteRequest<E>) => Promise<EndpointResponse<E>>,
): Route {
  return { endpoint, handleRequest: handleRequest as Route['handleRequest'] };
}
