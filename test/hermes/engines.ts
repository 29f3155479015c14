// Runs a program on Node and on Hermes. Each returns what it wrote with `console.log`.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { transformFileAsync } from '@babel/core';
import { build, type Plugin } from 'esbuild';

const BINARIES: Record<string, string> = {
  'linux x64': 'linux64-bin/hermes',
  'darwin x64': 'osx-bin/hermes',
  'darwin arm64': 'osx-bin/hermes',
  'win32 x64': 'win64-bin/hermes.exe',
};
const binary = BINARIES[`${process.platform} ${process.arch}`];
const NATIVE_PACKAGES = ['sharp', '@napi-rs/canvas', 'pdfjs-dist', 'tsx'];
const OUTPUT = { encoding: 'utf8', stdio: 'pipe', maxBuffer: 1 << 26 } as const;

/** hermes-engine-cli has no binary for Linux on Arm. */
export const hasHermes = binary !== undefined;

/** Each file goes through Babel as it does in a phone's bundle. */
const asMetroDoes: Plugin = {
  name: 'babel',
  setup(bundler) {
    const caller = {
      name: 'metro',
      platform: 'ios',
      engine: 'hermes',
      isDev: false,
      supportsStaticESM: true,
    };
    bundler.onLoad({ filter: /\.[cm]?[jt]s$/ }, async ({ path }) => {
      if (/node_modules.(@babel.runtime|core-js)/.test(path)) return undefined;
      const result = await transformFileAsync(path, {
        caller,
        envName: 'production',
        sourceType: 'unambiguous',
        compact: true,
      });
      return { contents: result!.code! };
    });
  },
};

/** Bundled, as the app is: under tsx every closure is slow, since it is given a name as it is made. */
export async function runOnNode(entry: string, flags: string[] = [], values: string[] = []): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [entry],
    bundle: true,
    platform: 'node',
    external: NATIVE_PACKAGES,
    write: false,
  });
  return execFileSync(process.execPath, [...flags, '-', ...values], {
    ...OUTPUT,
    input: outputFiles[0]!.text,
  });
}

export async function runOnHermes(entry: string): Promise<string> {
  const { outputFiles } = await build({
    stdin: { contents: `import './test/hermes/globals'; import './${entry}';`, resolveDir: '.' },
    bundle: true,
    plugins: [asMetroDoes],
    // Hermes shares a loop's `let` between its closures, which the bundler's own helpers must allow for.
    supported: { arrow: false, 'const-and-let': false },
    ignoreAnnotations: true,
    write: false,
  });
  const folder = mkdtempSync(join(tmpdir(), 'receipts-hermes-'));
  try {
    writeFileSync(join(folder, 'bundle.js'), outputFiles[0]!.text);
    const command = join('node_modules/hermes-engine-cli', binary!);
    return execFileSync(command, ['-O', '-w', join(folder, 'bundle.js')], OUTPUT);
  } finally {
    rmSync(folder, { recursive: true });
  }
}
