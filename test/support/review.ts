import fs from 'node:fs';
import { join } from 'node:path';

import { act, fireEvent, screen } from 'expo-router/testing-library';

import { readDb } from '@/src/infrastructure/database/database';
import { drafts, receipts } from '@/src/infrastructure/database/schema';

import { press } from './app';
import { device } from './standIns/device';

/** Opens the Capture sheet and presses the row or button that begins with `name`. */
export async function capture(name: string) {
  await press('Add receipt');
  await press(new RegExp(`^${name}`));
}

export const inReview = () => screen.findByRole('heading', { name: 'Review' });

export const textIn = (label: string) => screen.getByLabelText(label).props.value;

export async function type(label: string, text: string) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

/** Presses Save and waits for Detail. */
export async function save() {
  await press('Save');
  await screen.findByRole('heading', { name: 'Receipt' });
}

const namesIn = (folder: string) => {
  const path = join(device.root, folder);
  return fs.existsSync(path)
    ? fs
        .readdirSync(path)
        .filter((name) => !['SQLite', 'attachments', 'reserve', 'cloud-copy'].includes(name))
    : [];
};

/** How much the phone holds: rows, the pages' files, and scans that were left beside them. */
export const holdings = () =>
  readDb(async (db) => ({
    receipts: await db.$count(receipts),
    drafts: await db.$count(drafts),
    files: namesIn('documents/attachments').length + namesIn('documents').length,
  }));
