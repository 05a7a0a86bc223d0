import { z } from 'zod';

/** What a release build inlines from its environment. */
export const buildSettingsSchema = z.object({
  EXPO_PUBLIC_API_URL: z.url(),
  EXPO_PUBLIC_APP_STORE_ID: z.string().regex(/^\d*$/).optional(),
  EXPO_PUBLIC_FIREBASE_API_KEY: z.string().min(1),
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: z.string().min(1),
});
