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

test('iOS opens PDFs and images, and has a share extension in the same app group', () => {
  assert.match(read('ios/Receipts/Info.plist'), /LSItemContentTypes.+com\.adobe\.pdf.+public\.image/s);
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

test('Android takes shared text, PDFs and images, and opens PDFs and images', () => {
  const filters = list(list(manifest().application.activity)[0]['intent-filter']);
  const typesFor = (action) =>
    filters
      .filter((filter) => filter.action.name === `android.intent.action.${action}`)
      .flatMap((filter) => list(filter.data).flatMap(({ mimeType }) => mimeType ?? []))
      .sort();
  assert.deepEqual(typesFor('SEND'), ['application/pdf', 'image/*', 'text/plain']);
  assert.deepEqual(typesFor('SEND_MULTIPLE'), ['application/pdf', 'image/*']);
  assert.deepEqual(typesFor('VIEW'), ['application/pdf', 'image/*']);
});

test('Android does not deliver a share again when its task is restored', () => {
  const activity = read('android/app/src/main/java/org/example/receiptkeeper/MainActivity.kt');
  assert.match(activity, /import android\.content\.Intent/);
  assert.match(activity, /setIntent\(intent\).+LAUNCHED_FROM_HISTORY.+super\.onCreate/s);
});

test('Android backs up and transfers the database and the attachments, and not the token', () => {
  const { allowBackup, fullBackupContent, dataExtractionRules } = manifest().application;
  const rules = (reference) => xml.parse(read(`android/app/src/main/res/${reference.slice(1)}.xml`));
  const extraction = rules(dataExtractionRules)['data-extraction-rules'];
  assert.equal(allowBackup, 'true');
  for (const section of [
    rules(fullBackupContent)['full-backup-content'],
    extraction['cloud-backup'],
    extraction['device-transfer'],
  ]) {
    assert.deepEqual(section.include, [
      { domain: 'file', path: 'SQLite/' },
      { domain: 'file', path: 'attachments/' },
    ]);
  }
});

test('Android’s manifest removes the backend that uploads ML Kit’s metrics', () => {
  const entries = list(manifest().application.service).flatMap((service) => list(service['meta-data']));
  assert.equal(entries.find(({ name }) => name.endsWith('CctBackendFactory')).node, 'remove');
});
