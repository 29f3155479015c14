// Bundles the app for each phone, which catches imports that only a browser accepts.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';

// The Hermes compiler has no build for Linux on Arm.
const flags = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

for (const platform of ['ios', 'android']) {
  test(`the ${platform} bundle builds, without the sync server or the browser's OCR`, (context) => {
    const folder = mkdtempSync(join(tmpdir(), 'receipts-export-'));
    context.after(() => rmSync(folder, { recursive: true }));
    execFileSync(process.execPath, [
      'scripts/expo.mjs',
      'export',
      '--platform',
      platform,
      '--output-dir',
      folder,
      '--source-maps',
      ...flags,
    ]);

    const bundle = join(
      folder,
      JSON.parse(readFileSync(join(folder, 'metadata.json'))).fileMetadata[platform].bundle,
    );
    const { sources } = JSON.parse(readFileSync(`${bundle}.map`));
    assert.ok(statSync(bundle).size > 0);
    assert.ok(sources.some((source) => source.includes('@react-native-ml-kit')));
    assert.deepEqual(
      sources.filter((source) =>
        /^\/server\/|fastify|kysely|onnxruntime|^\/(src|components)\/.*\.web\.tsx?$/.test(source),
      ),
      [],
    );
  });
}
