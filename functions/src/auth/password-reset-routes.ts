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
      await confirmPasskeys(dependencies.firestore, await findUserByEmail(dependencies.auth, email));
      return {};
    }),
  ];
}
