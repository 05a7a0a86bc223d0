import { z } from 'zod';

const FIREBASE_AUTH_URLS = ['https://identitytoolkit.googleapis.com', 'https://securetoken.googleapis.com'];

export interface SiteSettings {
  firebaseApiKey: string;
  /** The page may connect to the origins of `authUrls` and `mediaUrls`, and to no others but its own. */
  authUrls: string[];
  mediaUrls: string[];
}

export const siteSettingsSchema = z
  .object({
    // Cloud Functions reserves the prefix "FIREBASE_".
    WEB_API_KEY: z.string().min(1),
    S3_BUCKET_URL: z.url(),
    PUBLIC_MEDIA_URL: z.url(),
  })
  .transform((settings): SiteSettings => ({
    firebaseApiKey: settings.WEB_API_KEY,
    authUrls: FIREBASE_AUTH_URLS,
    mediaUrls: [settings.S3_BUCKET_URL, settings.PUBLIC_MEDIA_URL],
  }));
