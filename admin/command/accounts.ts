import type { Auth, UserRecord } from 'firebase-admin/auth';

export async function getAccountByEmail(auth: Auth, email: string): Promise<UserRecord> {
  const [user] = (await auth.getUsers([{ email }])).users;
  if (!user) throw new Error(`no account has email "${email}"`);
  return user;
}

/** An unverified `email` may belong to someone else, so no role or plan is granted to it. */
export function assertEmailVerified({ email, emailVerified }: UserRecord): void {
  if (!emailVerified) throw new Error(`email "${email}" is not verified`);
}
