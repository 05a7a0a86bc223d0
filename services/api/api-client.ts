import { ApiError, hasErrorCode, NetworkError } from '@/domain/api/api-error';
import type { Endpoint, EndpointInput, EndpointResponse } from '@/domain/api/endpoint';
import { type FetchFunction, sendEndpointRequest } from '@/domain/api/endpoint-request';
import type { Clock } from '@/domain/common/clock';

import { rejectOnAbort, REQUEST_TIMEOUT_MS } from './request-timeout';
import type { AuthService } from '../auth/auth-service';

interface ApiClientDependencies {
  apiUrl: string;
  auth: AuthService;
  clock: Clock;
  fetch: FetchFunction;
  /** Null for a guest. A client only ever sends this member's token. */
  uid: string | null;
  /** Called when the server refuses a freshly refreshed token. */
  onSessionExpired(): void;
  /** Called when the server refuses this version of the app. */
  onUpdateRequired(): void;
}

export class ApiClient {
  private readonly deadlineMsByController = new Map<AbortController, number>();

  constructor(private readonly dependencies: ApiClientDependencies) {}

  /** Throws `ApiError` for a refusal, and `NetworkError` when no response arrives within `timeoutMs`. */
  async sendRequest<E extends Endpoint>(
    endpoint: E,
    input: EndpointInput<E>,
    timeoutMs = REQUEST_TIMEOUT_MS,
  ): Promise<EndpointResponse<E>> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    this.deadlineMsByController.set(controller, this.dependencies.clock.getNowMs() + timeoutMs);
    try {
      // The race also bounds the token refresh, which takes no abort signal.
      return await Promise.race([
        rejectOnAbort(controller.signal, `request to "${endpoint.path}" exceeded the timeout of ${timeoutMs} ms`),
        this.sendAttempt(endpoint, input, controller.signal, false),
      ]);
    } catch (error) {
      if (hasErrorCode(error, 'update_required')) this.dependencies.onUpdateRequired();
      throw error;
    } finally {
      clearTimeout(timer);
      this.deadlineMsByController.delete(controller);
    }
  }

  /** Applies timeouts while Android has suspended JavaScript timers in the background. */
  abortExpiredRequests(): void {
    for (const [controller, deadlineMs] of this.deadlineMsByController) {
      if (this.dependencies.clock.getNowMs() >= deadlineMs) controller.abort();
    }
  }

  private async sendAttempt<E extends Endpoint>(
    endpoint: E,
    input: EndpointInput<E>,
    signal: AbortSignal,
    forceRefresh: boolean,
  ): Promise<EndpointResponse<E>> {
    const { apiUrl: baseUrl, auth, fetch, uid, onSessionExpired } = this.dependencies;
    if (endpoint.access === 'public') return sendEndpointRequest(endpoint, input, { fetch, baseUrl, signal });

    if (uid === null) throw new ApiError(401, 'unauthenticated', `path "${endpoint.path}" needs a signed-in member`);

    try {
      const idToken = await auth.getIdToken(uid, forceRefresh);
      if (idToken === null) {
        throw new NetworkError(`request to "${endpoint.path}" was not sent: uid "${uid}" signed out`);
      }
      return await sendEndpointRequest(endpoint, input, { fetch, baseUrl, signal, idToken });
    } catch (error) {
      const isTokenRefused = hasErrorCode(error, 'unauthenticated');
      if (isTokenRefused && !forceRefresh) return this.sendAttempt(endpoint, input, signal, true);
      if (isTokenRefused || hasErrorCode(error, 'session_expired')) onSessionExpired();
      throw error;
    }
  }
}
