import type { Model } from '../model';
import address from './address.json';
import amount from './amount.json';
import country from './country.json';
import currency from './currency.json';
import date from './date.json';
import email from './email.json';
import merchant from './merchant.json';
import orderNumber from './orderNumber.json';
import phone from './phone.json';
import product from './product.json';
import website from './website.json';

const FITTED = {
  address,
  amount,
  country,
  currency,
  date,
  email,
  merchant,
  orderNumber,
  phone,
  product,
  website,
};

export type JudgedField = keyof typeof FITTED;
export type Models = Record<JudgedField, Model>;

/** `npm run fit` writes the files. */
export const MODELS: Models = FITTED;
