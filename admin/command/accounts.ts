import type { Auth, UserRecord } from 'firebase-admin/auth';

export async function getAccountByEmail(auth: Auth, email: string): Promise<UserRecord> {
  const [user] = (await auth.getUsers([{ email }])).users;
  if (!user) throw new Error(`no account has email "${email}"`);
  return user;
}

/** Anyone can register an address that is not theirs, so nothing is granted to an unverified one. */
export function assertEmailVerified({ email, emailVerified }: UserRecord): void {
  if (!emailVerified) throw new Error(`email "${email}" is not verified`);
}
