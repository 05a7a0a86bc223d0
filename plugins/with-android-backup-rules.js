const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const EXCLUSIONS = '<exclude domain="file" path="." /><exclude domain="database" path="." />';
const RULES_XML = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>${EXCLUSIONS}</cloud-backup>
  <device-transfer>${EXCLUSIONS}</device-transfer>
</data-extraction-rules>
`;

function setBackupAttributes(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:allowBackup'] = 'false';
  // From Android 12, `allowBackup` no longer stops a transfer between devices.
  application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
  return config;
}

async function writeRulesFile(config) {
  const xmlDirectory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await mkdir(xmlDirectory, { recursive: true });
  await writeFile(path.join(xmlDirectory, 'data_extraction_rules.xml'), RULES_XML);
  return config;
}

/** Keeps downloads, the sign-in token and the device ID on this phone. A new phone gets the rest by syncing. */
module.exports = function withAndroidBackupRules(config) {
  return withDangerousMod(withAndroidManifest(config, setBackupAttributes), ['android', writeRulesFile]);
};
