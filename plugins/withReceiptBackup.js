// Android's cloud backup skips an app that holds over 25 MB, so it gets only the compact copy of the data.
// Phone-to-phone transfer has no limit, and takes the database and the attachments. The sync token lives in
// shared preferences, which these rules leave out.
const { mkdirSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const include = (folders, flags = '') =>
  folders.map((folder) => `<include domain="file" path="${folder}/"${flags}/>`).join('');

const CLOUD = include(['cloud-copy']);
const EVERYTHING = ['SQLite', 'attachments'];

const RULES = {
  // Android 8 and earlier, which would ignore the flag
  'xml/receipt_backup_rules': `<full-backup-content>${CLOUD}</full-backup-content>`,
  // Android 9 to 11
  'xml-v28/receipt_backup_rules': `<full-backup-content>${CLOUD}${include(EVERYTHING, ' requireFlags="deviceToDeviceTransfer"')}</full-backup-content>`,
  'xml/receipt_extraction_rules': `<data-extraction-rules><cloud-backup>${CLOUD}</cloud-backup><device-transfer>${include(EVERYTHING)}</device-transfer></data-extraction-rules>`,
};

function writeRules(mod) {
  for (const [resource, xml] of Object.entries(RULES)) {
    const path = join(mod.modRequest.platformProjectRoot, `app/src/main/res/${resource}.xml`);
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, `<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`);
  }
  return mod;
}

function nameRules(mod) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
  application.$['android:fullBackupContent'] = '@xml/receipt_backup_rules';
  application.$['android:dataExtractionRules'] = '@xml/receipt_extraction_rules';
  return mod;
}

module.exports = (config) =>
  withAndroidManifest(withDangerousMod(config, ['android', writeRules]), nameRules);
