import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { distance } from 'fastest-levenshtein';
import { z } from 'zod';

import { COUNTRIES } from '@/src/features/reading/domain/countrySigns';
import type { JudgedField } from '@/src/features/reading/domain/judging/models';
import { squeeze } from '@/src/features/reading/domain/tokens/letters';
import { nameKey } from '@/src/shops/nameKey';
import { toDecimalString } from '@/src/utils/money';

const labelledFile = z.object({
  id: z.string(),
  file: z.string(),
  /** Documents of one layout are never on both sides of a cross-validation. */
  layout: z.string().optional(),
  truth: z.record(z.string(), z.unknown()),
});

export type Truth = Record<string, unknown>;

export interface LabelledFile {
  path: string;
  layout: string;
  truth: Truth;
}

/** A set is a file of JSON lines, whose paths start from its folder. `SET.jsonl:amount,date` keeps only those labels. */
export function readSet(set: string): LabelledFile[] {
  const [manifest = '', kept] = set.split(/:(?=[\w,]+$)/);
  const lines = readFileSync(manifest, 'utf8').split('\n');
  return lines
    .filter((line) => line.trim() !== '')
    .map((line) => {
      const { id, file, layout = id, truth } = labelledFile.parse(JSON.parse(line));
      const labels = Object.entries(truth).filter(([name]) => kept?.split(',').includes(name) ?? true);
      return { path: join(dirname(manifest), file), layout, truth: Object.fromEntries(labels) };
    });
}

type Comparison = (read: string, label: string) => boolean;

/** Within one letter in five, or the label with at most so many letters added. */
function isNear(read: string, label: string, added: number): boolean {
  if (5 * distance(read, label) <= Math.max(read.length, label.length)) return read !== '';
  return label.length > 2 && read.length - label.length <= added && read.includes(label);
}

const alike =
  (keyOf: (text: string) => string): Comparison =>
  (read, label) =>
    keyOf(read) === keyOf(label);

const COMPARISONS: Record<JudgedField, Comparison> = {
  amount: (cents, label) => toDecimalString(Number(cents)) === label,
  country: (code, currency) => COUNTRIES.some((one) => one.code === code && one.currency === currency),
  currency: alike(String),
  date: alike(String),
  merchant: (read, label) => isNear(nameKey(read), nameKey(label), 12),
  product(read, label) {
    const [part, whole] = [squeeze(read), squeeze(label)];
    return isNear(part, whole, 20) || (whole.includes(part) && 5 * part.length >= 3 * whole.length);
  },
  orderNumber: alike((text) => squeeze(text).replace(/^0+/, '')),
  address: (read, postcode) => squeeze(read).includes(squeeze(postcode)),
  phone: alike((text) => text.replace(/\D/g, '').slice(-8)),
  email: alike((text) => text.toLowerCase()),
  website: alike((text) => text.toLowerCase().replace(/^(?:https?:\/\/)?(?:www\.)?|\/.*/g, '')),
};

/** The labels that a field is checked by where it has none of its own. */
const STAND_INS: Partial<Record<JudgedField, string>> = { address: 'postcode', country: 'currency' };

/** Tells right values from wrong ones. Undefined where the field has no label; a null label accepts nothing. */
export function markerFor(field: JudgedField, truth: Truth): ((value: unknown) => boolean) | undefined {
  const name = field in truth ? field : (STAND_INS[field] ?? field);
  if (!(name in truth)) return undefined;
  const accepted = [truth[name] ?? []].flat().map(String);
  return (value) => accepted.some((label) => COMPARISONS[field](String(value), label));
}
