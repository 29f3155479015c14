// What `expo prebuild` writes for each phone, checked in a scratch folder. Run by `npm run test:native`.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { after, before, test } from 'node:test';

import { XMLParser } from 'fast-xml-parser';

const folder = mkdtempSync(join(tmpdir(), 'receipts-prebuild-'));
const read = (path) => readFileSync(join(folder, path), 'utf8');
const xml = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '', removeNSPrefix: true });
const list = (value) => [value ?? []].flat();
const manifest = () => xml.parse(read('android/app/src/main/AndroidManifest.xml')).manifest;

before(() => {
  for (const path of ['package.json', 'app.config.js', 'plugins', 'assets']) {
    cpSync(path, join(folder, path), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(folder, 'node_modules'), 'junction');
  execFileSync(process.execPath, [resolve('scripts/expo.mjs'), 'prebuild', '--no-install'], { cwd: folder });
});

after(() => rmSync(folder, { recursive: true }));

test('iOS asks for the camera, photos and the local network only, each in three languages', () => {
  const asked = read('ios/Receipts/Info.plist')
    .match(/NS\w+UsageDescription/g)
    .sort();
  assert.deepEqual(asked, [
    'NSCameraUsageDescription',
    'NSLocalNetworkUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  for (const key of asked) {
    const texts = ['de', 'en', 'fr'].map(
      (language) =>
        read(`ios/Receipts/Supporting/${language}.lproj/InfoPlist.strings`).match(
          new RegExp(`${key}"? = "(.+)"`),
        )[1],
    );
    assert.equal(new Set(texts).size, 3);
  }
});

test('iOS has no push entitlement', () => {
  assert.doesNotMatch(read('ios/Receipts/Receipts.entitlements'), /aps-environment/);
});

test('iOS opens PDFs, images and mails, and has a share extension in the same app group', () => {
  assert.match(
    read('ios/Receipts/Info.plist'),
    /LSItemContentTypes.+com\.adobe\.pdf.+public\.image.+public\.email-message/s,
  );
  const extension = read('ios/expo-sharing-extension/Info.plist');
  assert.match(extension, /com\.apple\.share-services/);
  for (const kind of ['Text', 'WebURLWithMaxCount', 'ImageWithMaxCount', 'FileWithMaxCount']) {
    assert.match(extension, new RegExp(`NSExtensionActivationSupports${kind}`));
  }
  const groupOf = (path) => read(path).match(/group\.[\w.]+/)[0];
  assert.equal(
    groupOf('ios/expo-sharing-extension/expo-sharing-extension.entitlements'),
    groupOf('ios/Receipts/Receipts.entitlements'),
  );
});

test('iOS’s share extension keeps two files of one name apart', () => {
  const source = read('ios/expo-sharing-extension/ShareIntoViewController.swift');
  assert.match(source, /while FileManager\.default\.fileExists/);
  assert.doesNotMatch(source, /removeItem/);
});

test('iOS is recent enough for WebAssembly with SIMD', () => {
  assert.equal(JSON.parse(read('ios/Podfile.properties.json'))['ios.deploymentTarget'], '16.4');
});

/** Expo links a ready-made binary of any other module, which knows neither patches nor build flags. */
function builtFromSource(platform) {
  const command = ['expo-modules-autolinking', 'resolve', '--platform', platform, '--json'];
  return JSON.parse(execFileSync('npx', command)).configuration.buildFromSource;
}

test('iOS draws HDR photos at 8 bits', () => {
  const source = 'node_modules/expo-image-manipulator/ios/Transformers/ImageFixOrientationTransformer.swift';
  assert.match(read(source), /bitsPerComponent: 8,/);
  assert.ok(builtFromSource('apple').includes('expo-image-manipulator'));
});

test('Android leaves out the barcode model, and compiles the patch for shared text files', () => {
  assert.match(read('android/gradle.properties'), /barcode-scanner-enabled=false/);
  assert.deepEqual(builtFromSource('android'), ['expo-camera', 'expo-sharing']);
});

test('Android asks for no microphone, location, storage or push', () => {
  const permissions = list(manifest()['uses-permission']);
  const names = (removed) =>
    permissions
      .filter(({ node }) => (node === 'remove') === removed)
      .map(({ name }) => name.split('.').at(-1))
      .sort();
  assert.deepEqual(names(false), ['CAMERA', 'INTERNET', 'VIBRATE']);
  assert.deepEqual(names(true), [
    'READ_EXTERNAL_STORAGE',
    'RECEIVE',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('Android takes shared text, PDFs, images and mails, and opens such files', () => {
  const filters = list(list(manifest().application.activity)[0]['intent-filter']);
  const typesFor = (action) =>
    filters
      .filter((filter) => filter.action.name === `android.intent.action.${action}`)
      .flatMap((filter) => list(filter.data).flatMap(({ mimeType }) => mimeType ?? []))
      .sort();
  const files = ['application/pdf', 'image/*', 'message/rfc822'];
  assert.deepEqual(typesFor('SEND'), [...files, 'text/plain']);
  assert.deepEqual(typesFor('SEND_MULTIPLE'), [...files, 'text/plain']);
  assert.deepEqual(typesFor('VIEW'), files);
});

test('Android does not deliver a share again when its task is restored', () => {
  const activity = read('android/app/src/main/java/org/example/receiptkeeper/MainActivity.kt');
  assert.match(activity, /import android\.content\.Intent/);
  assert.match(activity, /setIntent\(intent\).+LAUNCHED_FROM_HISTORY.+super\.onCreate/s);
});

test('Android backs up the compact copy, transfers the database and the attachments, and never the token', () => {
  const { allowBackup, fullBackupContent, dataExtractionRules } = manifest().application;
  const rules = (reference) => xml.parse(read(`android/app/src/main/res/${reference.slice(1)}.xml`));
  const extraction = rules(dataExtractionRules)['data-extraction-rules'];
  const copy = { domain: 'file', path: 'cloud-copy/' };
  const everything = ['SQLite/', 'attachments/'].map((path) => ({ domain: 'file', path }));
  assert.equal(allowBackup, 'true');
  assert.deepEqual(extraction['cloud-backup'].include, copy);
  assert.deepEqual(extraction['device-transfer'].include, everything);
  assert.deepEqual(rules(fullBackupContent)['full-backup-content'].include, copy);
  assert.deepEqual(rules(fullBackupContent.replace('xml', 'xml-v28'))['full-backup-content'].include, [
    copy,
    ...everything.map((rule) => ({ ...rule, requireFlags: 'deviceToDeviceTransfer' })),
  ]);
});

test('Android’s manifest removes the backend that uploads ML Kit’s metrics', () => {
  const entries = list(manifest().application.service).flatMap((service) => list(service['meta-data']));
  assert.equal(entries.find(({ name }) => name.endsWith('CctBackendFactory')).node, 'remove');
});
