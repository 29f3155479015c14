import { z } from 'zod';

import { LANGUAGES } from '@/src/utils/language';

export const MAX_RETURN_DAYS = 365;
export const MAX_WARRANTY_MONTHS = 120;

/** The user's choices, which stay on this device. Parsing what is stored fills in the defaults. */
export const settingsSchema = z.object({
  /** Null follows the device. */
  language: z.enum(LANGUAGES).nullable().default(null),
  defaultReturnDays: z.int().min(0).max(MAX_RETURN_DAYS).default(14),
  statutoryMonths: z.int().min(0).max(MAX_WARRANTY_MONTHS).default(24),
  returnLeadDays: z.int().min(0).max(MAX_RETURN_DAYS).default(3),
  warrantyLeadDays: z.int().min(0).max(365).default(30),
  reminderTime: z.iso.time({ precision: -1 }).default('09:00'),
  syncEnabled: z.boolean().default(false),
  unlocked: z.boolean().default(false),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
