import { addYears } from 'date-fns';
import { getApps, initializeApp } from 'firebase-admin/app';
import { type Auth, getAuth } from 'firebase-admin/auth';
import { type Firestore, getFirestore } from 'firebase-admin/firestore';

import type { PlanGrant } from '@/domain/billing/entitlements';
import { getUserDocument } from '@/functions/src/account/user-document';

import { DEV_API_KEY, getDevUrls } from '../addresses';
import { setEmulatorEnvironment } from '../stack/emulators';
import { TEST_PASSWORD, type TestLogin } from '../test-logins';

export interface EmulatorClients {
  auth: Auth;
  firestore: Firestore;
}

export function connectToEmulators(): EmulatorClients {
  setEmulatorEnvironment();
  const app = getApps()[0] ?? initializeApp();
  return { auth: getAuth(app), firestore: getFirestore(app) };
}

/** Creates an account with `TEST_PASSWORD` and returns its uid. */
export async function createLogin({ auth, firestore }: EmulatorClients, login: TestLogin): Promise<string> {
  const { email, displayName, plan, emailVerified = true, isEditor } = login;
  const { uid } = await auth.createUser({ email, displayName, emailVerified, password: TEST_PASSWORD });
  if (isEditor) await auth.setCustomUserClaims(uid, { editor: true });
  if (plan !== 'none') {
    const grant: PlanGrant = { plan, planPeriod: null, expiresAt: addYears(Date.now(), 1).getTime(), willRenew: false };
    await getUserDocument(firestore, uid).set({ planGrants: { operator: grant } });
  }
  return uid;
}

export async function requestIdToken(email: string): Promise<string> {
  const url = `${getDevUrls().auth}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=${DEV_API_KEY}`;
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ email, password: TEST_PASSWORD, returnSecureToken: true }),
  });
  if (!response.ok) throw new Error(`sign-in of email "${email}" failed with status ${response.status}`);
  return (await response.json()).idToken;
}
