// The keychain, as files outside the documents: a backup of the documents does not hold it.
import fs from 'node:fs';
import { join } from 'node:path';

import { device } from './device';

const pathOf = (key) => join(device.root, `keychain-${key}`);

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

export const getItemAsync = async (key) =>
  fs.existsSync(pathOf(key)) ? fs.readFileSync(pathOf(key), 'utf8') : null;

export const setItemAsync = async (key, value) => fs.writeFileSync(pathOf(key), value);

export const deleteItemAsync = async (key) => fs.rmSync(pathOf(key), { force: true });
