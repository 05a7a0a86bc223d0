import type { Auth } from 'firebase-admin/auth';

export async function setEditorRole(auth: Auth, email: string, isEditor: boolean): Promise<void> {
  const [user] = (await auth.getUsers([{ email }])).users;
  if (!user) throw new Error(`no account has email "${email}"`);
  // Anyone can register an address that is not theirs.
  if (isEditor && !user.emailVerified) throw new Error(`email "${email}" is not verified`);

  await auth.setCustomUserClaims(user.uid, { ...user.customClaims, editor: isEditor });
  // An ID token keeps its claims for an hour unless it is revoked.
  if (!isEditor) await auth.revokeRefreshTokens(user.uid);
}
