import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** Made-up receipts, drawn by test/fixtures/draw.mjs from the lines in receipts.json. */
export const fixturePath = (name: string) => join(__dirname, '../fixtures', name);

export const fixtureBytes = (name: string) => new Uint8Array(readFileSync(fixturePath(name)));

/** The pages of each fixture, as lists of lines. */
export const FIXTURE_LINES: Record<string, string[][]> = JSON.parse(
  readFileSync(fixturePath('receipts.json'), 'utf8'),
);
