// Lets this file load TypeScript: https://docs.expo.dev/guides/typescript/#appconfigjs
require('tsx/cjs');

const { z } = require('zod');

const { parseSettings } = require('./domain/common/validation');
const { buildSettingsSchema } = require('./services/session/build-settings');

const RELEASE_PROFILES = ['preview', 'production'];

/** Xcode and Gradle bundle a release with `expo export:embed`, which sets `NODE_ENV`. */
function isReleaseBuild() {
  const isEmbeddingRelease = process.argv.includes('export:embed') && process.env.NODE_ENV === 'production';
  return isEmbeddingRelease || RELEASE_PROFILES.includes(process.env.EAS_BUILD_PROFILE);
}

/** Adds to app.json what depends on the deployment. iOS offers passkeys only for an associated domain. */
module.exports = function extendAppConfig({ config }) {
  // Without its settings, the app would build and then crash at launch.
  if (isReleaseBuild()) parseSettings(buildSettingsSchema.extend({ PASSKEY_DOMAIN: z.hostname() }), process.env);

  const passkeyDomain = process.env.PASSKEY_DOMAIN;
  if (!passkeyDomain) return config;
  return { ...config, ios: { ...config.ios, associatedDomains: [`webcredentials:${passkeyDomain}`] } };
};
