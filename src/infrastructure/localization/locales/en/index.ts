import { backup } from './backup';
import { capture } from './capture';
import { categories } from './categories';
import { claims } from './claims';
import { common, tabs } from './common';
import { exporting } from './exporting';
import { failures } from './failures';
import { intake } from './intake';
import { merchants } from './merchants';
import { receipts } from './receipts';
import { reminders } from './reminders';
import { review } from './review';
import { settings } from './settings';
import { sync } from './sync';
import { unlock } from './unlock';

export const english = {
  common,
  tabs,
  failures,
  backup,
  categories,
  capture,
  claims,
  exporting,
  intake,
  merchants,
  receipts,
  reminders,
  review,
  settings,
  sync,
  unlock,
};
