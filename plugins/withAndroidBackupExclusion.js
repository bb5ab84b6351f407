const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const { withAndroidSourceFile } = require('./withAndroidSourceFile');

const RESOURCE_NAME = 'data_extraction_rules';
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const EXCLUSIONS = STORAGE_DOMAINS.map(
  (domain) => `    <exclude domain="${domain}" path="."/>`
).join('\n');

const DATA_EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

/**
 * Excludes the app's data from cloud backup and device-to-device transfer. From Android 12,
 * `allowBackup="false"` alone does not disable the transfer.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withAndroidBackupExclusion(config) {
  const configWithRules = withAndroidSourceFile(config, {
    relativePath: `main/res/xml/${RESOURCE_NAME}.xml`,
    contents: DATA_EXTRACTION_RULES,
  });
  return withAndroidManifest(configWithRules, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      modConfig.modResults
    );
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });
};
