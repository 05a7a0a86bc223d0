import { z } from 'zod';

import type { Account } from '@/domain/account/account';

import type { AuthService } from '../auth/auth-service';
import type { StorageNamespace } from '../storage/storage-namespace';

const STORAGE_NAME = 'signUpName';
const entrySchema = z.object({ displayName: z.string(), email: z.string() });

/**
 * Keeps the name from the sign-up form until its account has one. Firebase creates an account and names it in two
 * requests. The entry is matched by `email`, because the uid is unknown when the first response is lost.
 */
export class SignUpName {
  constructor(
    private readonly auth: AuthService,
    private readonly guestStorage: StorageNamespace,
  ) {}

  async saveName({ displayName, email }: z.infer<typeof entrySchema>): Promise<void> {
    await this.guestStorage.writeValues({ [STORAGE_NAME]: { displayName, email } });
  }

  /** Fills an empty `displayName` with the unsent name. An account that has a name makes the entry obsolete. */
  async addUnsentName(account: Account): Promise<Account> {
    const displayName = await this.findUnsentName(account.email);
    if (displayName === undefined) return account;
    if (account.displayName === '') return { ...account, displayName };
    await this.guestStorage.deleteValue(STORAGE_NAME);
    return account;
  }

  async sendUnsentName(email: string): Promise<void> {
    const displayName = await this.findUnsentName(email);
    if (displayName === undefined) return;
    await this.auth.updateProfile({ displayName });
    await this.guestStorage.deleteValue(STORAGE_NAME);
  }

  private async findUnsentName(email: string): Promise<string | undefined> {
    const entry = await this.guestStorage.readValue(STORAGE_NAME, entrySchema);
    return entry?.email === email ? entry.displayName : undefined;
  }
}
