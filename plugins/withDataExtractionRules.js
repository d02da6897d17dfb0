const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
} = require('expo/config-plugins');

const RESOURCE_NAME = 'data_extraction_rules';

// AsyncStorage, which holds the token, is in the `database` domain.
const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
    <exclude domain="root" path="." />
    <exclude domain="file" path="." />
    <exclude domain="database" path="." />
    <exclude domain="sharedpref" path="." />
    <exclude domain="external" path="." />
  </cloud-backup>
  <device-transfer>
    <exclude domain="root" path="." />
    <exclude domain="file" path="." />
    <exclude domain="database" path="." />
    <exclude domain="sharedpref" path="." />
    <exclude domain="external" path="." />
  </device-transfer>
</data-extraction-rules>
`;

async function writeRules(config) {
  const directory = path.join(
    config.modRequest.platformProjectRoot,
    'app/src/main/res/xml',
  );
  await mkdir(directory, { recursive: true });
  await writeFile(path.join(directory, `${RESOURCE_NAME}.xml`), RULES);
  return config;
}

function referenceRules(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
    config.modResults,
  );
  application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
  return config;
}

/**
 * Excludes the app's data from device-to-device transfer, which ignores
 * `allowBackup: false` on Android 12 and later.
 */
module.exports = function withDataExtractionRules(config) {
  return withAndroidManifest(
    withDangerousMod(config, ['android', writeRules]),
    referenceRules,
  );
};
