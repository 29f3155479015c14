import { z } from 'zod';

import { parseWebAddress } from '@/src/shops/webAddress';
import { cleanText } from '@/src/utils/cleanText';

import { tidyName, type Merchant } from './merchant';

const LONGEST = { name: 200, address: 300, phone: 40, email: 254, website: 500 };

/** Each has a sentence under `merchants.problems`. */
export type MerchantProblem = 'required' | 'tooLong' | 'phone' | 'email' | 'website';

const PHONE = /^\(?\+?[\d\s()./\u2010-\u2015-]+(?:(?:ext\.?|x|poste|dw\.?|durchwahl)\s*\d+)?$/i;
const isPhone = (text: string): boolean => PHONE.test(text) && /^\d{3,20}$/.test(text.replace(/\D/g, ''));
const isEmail = (text: string): boolean =>
  z.regexes.unicodeEmail.test(text) && /@[^.,;:/<>]+(?:\.[^.,;:/<>]{2,})+$/.test(text);

function optional(field: Exclude<keyof typeof LONGEST, 'name'>, isValid: (text: string) => boolean) {
  return z
    .string()
    .overwrite((text) => cleanText(text).replace(/^(?:mailto|tel):/i, ''))
    .max(LONGEST[field], { error: 'tooLong', abort: true })
    .refine((text) => text === '' || isValid(text), field)
    .transform((text) => text || null);
}

export const merchantForm = z.object({
  name: z.string().overwrite(tidyName).min(1, 'required').max(LONGEST.name, 'tooLong'),
  address: optional('address', () => true),
  phone: optional('phone', isPhone),
  email: optional('email', isEmail),
  website: optional('website', (text) => parseWebAddress(text) !== null),
});

type MerchantTexts = z.input<typeof merchantForm>;
export type MerchantEdit = z.output<typeof merchantForm>;

export function textsOf({ name, address, phone, email, website }: Merchant): MerchantTexts {
  return { name, address: address ?? '', phone: phone ?? '', email: email ?? '', website: website ?? '' };
}
