import { randomBytes } from 'node:crypto';

import { ApiError } from '@/domain/api/api-error';
import { requestSignInCodeEndpoint, signInWithCodeEndpoint } from '@/domain/auth/sign-in';

import { buildCodeMail, buildNoAccountMail } from './code-mail';
import { deleteAllPasskeys } from './passkey-repository';
import { consumeSignInCode, createSignInCode } from './sign-in-codes';
import { createSignInToken, findUserByEmail } from '../account/auth-users';
import { consumeClientRateLimit, consumeRateLimit } from '../account/rate-limit';
import type { ServerDependencies } from '../dependencies';
import { createRoute, type Route } from '../http/route';

/** Someone other than the address's owner may have registered it, so every earlier credential is removed. */
async function claimUnverifiedAccount({ auth, firestore }: ServerDependencies, uid: string): Promise<void> {
  // Unlinking the password provider would also clear the email, so the password is replaced by a random one.
  await auth.updateUser(uid, { password: randomBytes(64).toString('base64') });
  await auth.revokeRefreshTokens(uid);
  await deleteAllPasskeys(firestore, uid);
  // Last, so that the next code sign-in repeats the steps above if one of them failed.
  await auth.updateUser(uid, { emailVerified: true });
}

export function createCodeRoutes(dependencies: ServerDependencies): Route[] {
  const { auth, mailer } = dependencies;
  return [
    createRoute(requestSignInCodeEndpoint, async ({ body: { email }, headers }) => {
      await consumeClientRateLimit(dependencies, 'signInsPerClient', headers);
      await consumeRateLimit(dependencies, 'codesPerAddressHourly', email);
      await consumeRateLimit(dependencies, 'codesPerAddressDaily', email);

      // An unknown address takes the same steps, so neither timing nor later errors reveal whether it has an account.
      const [user, code] = await Promise.all([findUserByEmail(auth, email), createSignInCode(dependencies, email)]);
      await mailer.sendMail(user ? buildCodeMail(email, code, user.emailVerified) : buildNoAccountMail(email));
      return {};
    }),

    createRoute(signInWithCodeEndpoint, async ({ body: { email, code } }) => {
      await consumeSignInCode(dependencies, email, code);
      const user = await findUserByEmail(auth, email);
      if (!user) throw new ApiError(400, 'code_expired', 'email no longer belongs to an account');

      if (!user.emailVerified) await claimUnverifiedAccount(dependencies, user.uid);
      return { customToken: await createSignInToken(auth, user), wereCredentialsRemoved: !user.emailVerified };
    }),
  ];
}
