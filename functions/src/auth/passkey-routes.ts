import { ApiError } from '@/domain/api/api-error';
import {
  addPasskeyEndpoint,
  createAssertionOptionsEndpoint,
  createRegistrationOptionsEndpoint,
  deletePasskeyEndpoint,
  listPasskeysEndpoint,
  signInWithPasskeyEndpoint,
} from '@/domain/auth/passkeys';

import { createRegistrationOptions, registerPasskey } from './passkey-registration';
import { findPasskey, getPasskeyDocument, listPasskeys } from './passkey-repository';
import { createAssertionOptions, verifyAssertion } from './passkey-sign-in';
import { createSignInToken } from '../account/auth-users';
import { consumeClientRateLimit } from '../account/rate-limit';
import type { ServerDependencies } from '../dependencies';
import { createRoute, type Route } from '../http/route';

export function createPasskeyRoutes(dependencies: ServerDependencies): Route[] {
  const { auth, firestore } = dependencies;
  return [
    createRoute(listPasskeysEndpoint, async ({ member }) => ({
      passkeys: await listPasskeys(dependencies, member.uid),
    })),
    createRoute(createRegistrationOptionsEndpoint, ({ member }) => createRegistrationOptions(dependencies, member)),
    createRoute(addPasskeyEndpoint, ({ member, body }) => registerPasskey(dependencies, member, body)),

    createRoute(deletePasskeyEndpoint, async ({ member, params: { passkeyId } }) => {
      const passkey = await findPasskey(firestore, passkeyId);
      if (passkey?.uid !== member.uid) throw new ApiError(404, 'not_found', `account has no passkeyId "${passkeyId}"`);
      await getPasskeyDocument(firestore, passkeyId).delete();
      return {};
    }),

    createRoute(createAssertionOptionsEndpoint, async ({ headers }) => {
      await consumeClientRateLimit(dependencies, 'signInsPerClient', headers);
      return createAssertionOptions(dependencies);
    }),

    createRoute(signInWithPasskeyEndpoint, async ({ body }) => {
      const user = await verifyAssertion(dependencies, body);
      return { uid: user.uid, customToken: await createSignInToken(auth, user) };
    }),
  ];
}
