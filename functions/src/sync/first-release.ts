import { readRecord } from '@/domain/sync/read-record';
import type { RawRecord } from '@/domain/sync/record-envelope';

import { getUserDocument } from '../account/user-document';
import type { ServerDependencies } from '../dependencies';
import type { Member } from '../http/route';
import { logError } from '../log-error';

const FIRST_RELEASE_KINDS = ['progress', 'session', 'highlight', 'bookmark', 'savedTitle', 'follow'];

const UPDATE_MAIL = {
  subject: 'Please update Cairnway',
  text: [
    'One of your devices has an early version of Cairnway. Your pathway no longer syncs there, and other parts of the app will stop working too.',
    'Please update Cairnway in the App Store or Google Play. Don’t delete the app first: everything on that device is kept, and syncs after the update.',
  ].join('\n\n'),
};

/** Release 1.0 fails on a whole response that holds an unknown kind or value. It fetches every record on upgrading. */
export function selectFirstReleaseChanges(changes: readonly RawRecord[]): RawRecord[] {
  return changes.filter(({ kind }) => FIRST_RELEASE_KINDS.includes(kind)).flatMap((record) => readRecord(record) ?? []);
}

/** Release 1.0 has no screen that asks for an update, so its member gets one email. A failure is only logged. */
export async function sendUpdateMailOnce(
  { firestore, mailer, clock }: Pick<ServerDependencies, 'firestore' | 'mailer' | 'clock'>,
  { uid, email, emailVerified }: Member,
): Promise<void> {
  if (!emailVerified) return;
  const document = getUserDocument(firestore, uid).collection('sync').doc('updateMail');
  try {
    if ((await document.get()).exists) return;
    // `create` fails for the second of two concurrent requests.
    await document.create({ sentAt: clock.getNowMs() });
    await mailer.sendMail({ to: email, ...UPDATE_MAIL });
  } catch (error) {
    logError('update mail was not sent', error);
  }
}
