// Writes generated/brands.json, the shop names and domains that the reader and shared links know.
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';

const OUTPUT = 'generated/brands.json';
const INPUTS = [
  'node_modules/name-suggestion-index/package.json',
  'scripts/brands/buildRows.mjs',
  'scripts/brands/webShops.mjs',
  'src/shops/nameKey.ts',
  'src/shops/legalForms.ts',
  'src/utils/folding.ts',
  'src/utils/wordSet.ts',
];

const builtFrom = INPUTS.reduce((hash, path) => hash.update(readFileSync(path)), createHash('sha256')).digest(
  'hex',
);

if (!existsSync(OUTPUT) || !readFileSync(OUTPUT, 'utf8').includes(builtFrom)) {
  const { buildRows } = await import('../brands/buildRows.mjs');
  mkdirSync('generated', { recursive: true });
  writeFileSync(OUTPUT, JSON.stringify({ builtFrom, rows: buildRows().join('\n') }));
}
