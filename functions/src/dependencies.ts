import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { Clock } from '@/domain/common/clock';

import type { AccountSettings } from './account/account-settings';
import type { ReceiptVerifier } from './billing/receipt-verifier';
import type { JobRunner } from './jobs/job-runner';
import type { Mailer } from './mail/mailer';
import type { ObjectStore } from './storage/object-store';

/** What an entry point hands in. Production, development and tests each supply their own. */
export interface ServerAdapters {
  objectStore: ObjectStore;
  mailer: Mailer;
  jobRunner: JobRunner;
  receiptVerifiers: readonly ReceiptVerifier[];
  accountSettings: AccountSettings;
  /** An older app is refused with `update_required`. */
  minAppVersion: string;
}

export interface ServerDependencies extends ServerAdapters {
  auth: Auth;
  firestore: Firestore;
  clock: Clock;
}
