const { mkdir, writeFile } = require('node:fs/promises');
const { join } = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

// AsyncStorage is an SQLite database. SecureStore's values cannot be decrypted on another device.
const RULES = `
  <include domain="database" path="." />
  <include domain="sharedpref" path="." />
  <exclude domain="sharedpref" path="SecureStore.xml" />
`;

const RULE_FILES = {
  // Android 11 and earlier.
  backup_rules: `<full-backup-content>${RULES}</full-backup-content>`,
  // Android 12 and later.
  data_extraction_rules: `<data-extraction-rules>
<cloud-backup>${RULES}</cloud-backup>
<device-transfer>${RULES}</device-transfer>
</data-extraction-rules>`,
};

async function writeRuleFiles(modConfig) {
  const outputDirectory = join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await mkdir(outputDirectory, { recursive: true });
  for (const [name, xml] of Object.entries(RULE_FILES)) {
    await writeFile(
      join(outputDirectory, `${name}.xml`),
      `<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`,
    );
  }
  return modConfig;
}

function referenceRuleFiles(modConfig) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
  application.$['android:fullBackupContent'] = '@xml/backup_rules';
  application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
  return modConfig;
}

/** Includes the saved game in Android's Auto Backup and device transfer, and excludes the token. */
module.exports = function withAndroidBackupRules(config) {
  return withAndroidManifest(
    withDangerousMod(config, ['android', writeRuleFiles]),
    referenceRuleFiles,
  );
};
