// Android's cloud backup skips an app that holds over 25 MB, so it gets the database alone. A transfer from phone
// to phone takes the attachments too. The sync token lives in shared preferences, which these rules leave out.
const { mkdirSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const include = (folder, condition = '') => `<include domain="file" path="${folder}/"${condition}/>`;

const DATABASE = include('SQLite');

const RULES = [
  // Android 11 and earlier
  {
    attribute: 'android:fullBackupContent',
    resource: 'receipt_backup_rules',
    xml: `<full-backup-content>${DATABASE}${include('attachments', ' requireFlags="deviceToDeviceTransfer"')}</full-backup-content>`,
  },
  {
    attribute: 'android:dataExtractionRules',
    resource: 'receipt_extraction_rules',
    xml: `<data-extraction-rules><cloud-backup>${DATABASE}</cloud-backup><device-transfer>${DATABASE}${include('attachments')}</device-transfer></data-extraction-rules>`,
  },
];

function writeRules(mod) {
  const folder = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  mkdirSync(folder, { recursive: true });
  for (const { resource, xml } of RULES) {
    writeFileSync(join(folder, `${resource}.xml`), `<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`);
  }
  return mod;
}

function nameRules(mod) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
  for (const { attribute, resource } of RULES) application.$[attribute] = `@xml/${resource}`;
  return mod;
}

module.exports = (config) =>
  withAndroidManifest(withDangerousMod(config, ['android', writeRules]), nameRules);
