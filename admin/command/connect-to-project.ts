import { type App, initializeApp } from 'firebase-admin/app';
import { z } from 'zod';

import { loadSettings } from './settings';

/** Starts the Admin SDK with the operator's Google credentials, for the commands that no API token may run. */
export function connectToProject(): App {
  const { GCLOUD_PROJECT: projectId } = loadSettings(z.object({ GCLOUD_PROJECT: z.string().min(1) }));
  return initializeApp({ projectId });
}
