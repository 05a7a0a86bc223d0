/** Adds to app.json what depends on the deployment. iOS offers passkeys only for an associated domain. */
module.exports = function extendAppConfig({ config }) {
  const passkeyDomain = process.env.PASSKEY_DOMAIN;
  if (!passkeyDomain) return config;
  return { ...config, ios: { ...config.ios, associatedDomains: [`webcredentials:${passkeyDomain}`] } };
};
