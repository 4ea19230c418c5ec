// Config plugin: opts out of device-to-device transfer, which ignores allowBackup from Android 12 on.
const { cp } = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RESOURCE_NAME = 'data_extraction_rules';

async function copyRulesFile(modConfig) {
  const fileName = `${RESOURCE_NAME}.xml`;
  const { platformProjectRoot } = modConfig.modRequest;
  await cp(
    path.join(__dirname, fileName),
    path.join(platformProjectRoot, 'app/src/main/res/xml', fileName),
  );
  return modConfig;
}

function referenceRulesFile(modConfig) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
  application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
  return modConfig;
}

module.exports = function withoutAndroidDataExtraction(config) {
  const configWithFile = withDangerousMod(config, ['android', copyRulesFile]);
  return withAndroidManifest(configWithFile, referenceRulesFile);
};
