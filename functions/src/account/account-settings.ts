import { z } from 'zod';

const fingerprintSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, 'must be 32 hexadecimal bytes separated by colons');

export const accountSettingsSchema = z
  .object({
    /** Receives "Contact us" messages. */
    SUPPORT_EMAIL: z.email(),
    /** The WebAuthn relying party ID: the host name that serves the association files. */
    PASSKEY_DOMAIN: z.hostname(),
    /** The team ID, a dot and the bundle ID. */
    IOS_APP_ID: z.string().regex(/^[A-Z0-9]{10}\..+$/, 'must be the team ID, a dot and the bundle ID'),
    ANDROID_PACKAGE_NAME: z.string().min(1),
    /** SHA-256 fingerprints of the app's signing certificates, separated by commas. */
    ANDROID_CERTIFICATE_FINGERPRINTS: z
      .string()
      .transform((list) => list.split(','))
      .pipe(z.array(fingerprintSchema)),
  })
  .transform((settings) => ({
    supportEmail: settings.SUPPORT_EMAIL,
    passkeyDomain: settings.PASSKEY_DOMAIN,
    passkeyOrigins: [
      `https://${settings.PASSKEY_DOMAIN}`,
      ...settings.ANDROID_CERTIFICATE_FINGERPRINTS.map(getAndroidOrigin),
    ],
    iosAppId: settings.IOS_APP_ID,
    androidPackageName: settings.ANDROID_PACKAGE_NAME,
    androidFingerprints: settings.ANDROID_CERTIFICATE_FINGERPRINTS,
  }));
export type AccountSettings = z.output<typeof accountSettingsSchema>;

/** An Android app signs WebAuthn requests with the hash of its certificate in place of a web origin. */
function getAndroidOrigin(fingerprint: string): string {
  return `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url')}`;
}
