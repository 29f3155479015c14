import { z } from 'zod';

import { LANGUAGES } from '@/src/utils/language';

export const MAX_RETURN_DAYS = 365;
export const MAX_WARRANTY_MONTHS = 120;

export const NUMBER_SETTING_LIMITS = {
  defaultReturnDays: MAX_RETURN_DAYS,
  statutoryMonths: MAX_WARRANTY_MONTHS,
  returnLeadDays: 365,
  warrantyLeadDays: 365,
};

export type NumberSetting = keyof typeof NUMBER_SETTING_LIMITS;

const wholeNumber = (setting: NumberSetting): z.ZodInt => z.int().min(0).max(NUMBER_SETTING_LIMITS[setting]);

/** The user's choices, which stay on this device. Parsing what is stored fills in the defaults. */
export const settingsSchema = z.object({
  /** Null follows the device. */
  language: z.enum(LANGUAGES).nullable().default(null),
  defaultReturnDays: wholeNumber('defaultReturnDays').default(14),
  statutoryMonths: wholeNumber('statutoryMonths').default(24),
  returnLeadDays: wholeNumber('returnLeadDays').default(3),
  warrantyLeadDays: wholeNumber('warrantyLeadDays').default(30),
  reminderTime: z.iso.time({ precision: -1 }).default('09:00'),
  syncEnabled: z.boolean().default(false),
  unlocked: z.boolean().default(false),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
