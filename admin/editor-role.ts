import type { Auth } from 'firebase-admin/auth';

import { assertEmailVerified, getAccountByEmail } from './command/accounts';

export async function setEditorRole(auth: Auth, email: string, isEditor: boolean): Promise<void> {
  const user = await getAccountByEmail(auth, email);
  if (isEditor) assertEmailVerified(user);

  await auth.setCustomUserClaims(user.uid, { ...user.customClaims, editor: isEditor });
  // An ID token keeps its claims for an hour unless it is revoked.
  if (!isEditor) await auth.revokeRefreshTokens(user.uid);
}
