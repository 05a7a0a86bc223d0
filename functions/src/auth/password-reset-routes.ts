import { preparePasswordResetEndpoint } from '@/domain/auth/sign-in';

import { confirmPasskeys } from './passkey-repository';
import { findUserByEmail } from '../account/auth-users';
import { consumeClientRateLimit } from '../account/rate-limit';
import type { ServerDependencies } from '../dependencies';
import { createRoute, type Route } from '../http/route';

export function createPasswordResetRoutes(dependencies: ServerDependencies): Route[] {
  return [
    // A reset also verifies the email, so afterwards the server cannot tell whether it was verified before.
    createRoute(preparePasswordResetEndpoint, async ({ body: { email }, headers }) => {
      await consumeClientRateLimit(dependencies, 'signInsPerClient', headers);
      const user = await findUserByEmail(dependencies.auth, email);
      // An unknown address makes the same query, so the response time does not reveal whether it has an account.
      await confirmPasskeys(dependencies, user?.uid ?? '');
      return {};
    }),
  ];
}
