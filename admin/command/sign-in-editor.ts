import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInWithEmailAndPassword } from 'firebase/auth';
import { z } from 'zod';

import { getErrorMessage } from '@/domain/common/error-message';
import type { AdminConnection } from '@/publishing/admin-client';

import { loadSettings } from './settings';

const editorSettingsSchema = z.object({
  ADMIN_API_URL: z.url(),
  FIREBASE_API_KEY: z.string().min(1),
  EDITOR_EMAIL: z.string().trim().min(1),
  EDITOR_PASSWORD: z.string().min(1),
  FIREBASE_AUTH_EMULATOR_HOST: z.string().optional(),
});

export async function signInEditor(): Promise<AdminConnection> {
  const settings = loadSettings(editorSettingsSchema);
  const email = settings.EDITOR_EMAIL;
  const auth = getAuth(initializeApp({ apiKey: settings.FIREBASE_API_KEY }));
  if (settings.FIREBASE_AUTH_EMULATOR_HOST) {
    connectAuthEmulator(auth, `http://${settings.FIREBASE_AUTH_EMULATOR_HOST}`, { disableWarnings: true });
  }

  const { user } = await signInWithEmailAndPassword(auth, email, settings.EDITOR_PASSWORD).catch((cause: unknown) => {
    throw new Error(`sign-in with EDITOR_EMAIL "${email}" failed: ${getErrorMessage(cause)}`, { cause });
  });
  // The server enforces the role. Checking it here reports its absence once, before any slow work.
  if ((await user.getIdTokenResult()).claims.editor !== true) {
    throw new Error(`EDITOR_EMAIL "${email}" does not have the editor role; see "npm run grant:editor"`);
  }
  return { baseUrl: settings.ADMIN_API_URL.replace(/\/$/, ''), fetch, getIdToken: () => user.getIdToken() };
}
