import { DEFAULT_CATEGORIES } from '@/src/features/categories/domain';
import { daysBetween } from '@/src/utils/calendar';

import type { Draft } from '../draft';
import {
  byField,
  FIELD_LIMITS,
  FIELD_NAMES,
  receiptFormSchema,
  valueOf,
  type FieldName,
} from '../receiptForm';
import type { Candidate, Candidates, FieldState, FormContext, FormState } from './FormState';
import { itemTableOf, rebased } from './items';
import { ranked } from './ranking';
import { readCandidates } from './readValues';
import { savedCandidates, withdrawsEvidence } from './savedValues';
import { sellerStateOf } from './seller';
import { tallyOf, type Tally } from './tally';

type Fields = FormState['fields'];

function habitTexts({ shop, categoryIds }: FormContext): Partial<Record<FieldName, string>> {
  const { categoryId, returnDays, statutoryMonths } = shop?.habits ?? {};
  return {
    categoryId: categoryIds.find((id) => id === categoryId),
    returnDays: returnDays?.toString(),
    statutoryMonths: statutoryMonths?.toString(),
  };
}

function defaultTexts(draft: Draft, tally: Tally, context: FormContext): Partial<Record<FieldName, string>> {
  const { saved, defaults, categoryIds, shop } = context;
  const [goodsCategory] =
    Object.entries(DEFAULT_CATEGORIES).find(([, kind]) => kind === tally.purchase.goods) ?? [];
  return {
    currency: (saved ?? defaults).currency,
    returnDays: String(defaults.returnDays),
    statutoryMonths: String(defaults.statutoryMonths),
    categoryId: categoryIds.find((id) => id === goodsCategory),
    ...draft.presets,
    // A link's shop may be saved under another name than its domain suggests.
    merchant: (shop?.askedFor === '' ? shop.name : undefined) ?? draft.presets.merchant,
  };
}

/** A later delivery adds its days to the return window, once the user has said so. */
function deliveryOf(draft: Draft, tally: Tally, fields: Fields, saved: Candidates): FormState['delivery'] {
  const date = tally.purchase.deliveryDate;
  const bought = valueOf('purchaseDate', fields.purchaseDate.text);
  const base = valueOf('returnDays', fields.returnDays.text);
  if (!date || !bought || !base) return null;
  const days = daysBetween(bought, date);
  // A saved window that the pages do not state may count from the delivery already.
  const isSavedOnly = fields.returnDays.text === saved.returnDays?.text && !tally.purchase.fields.returnDays;
  if (days < 1 || base + days > FIELD_LIMITS.returnDays) return null;
  if (isSavedOnly && fields.returnDays.origin === 'read') return null;
  return { date, days, counted: draft.input.fromDelivery ?? saved.returnDays?.text === String(base + days) };
}

function withDelivery(returnDays: FieldState, days: number): FieldState {
  // As a default or a habit it would give way to the next one.
  const origin = returnDays.origin === 'typed' ? 'typed' : 'read';
  return { ...returnDays, text: String(Number(returnDays.text) + days), origin, offers: [] };
}

function thingsToCheck({ found, reading, input }: Draft, fields: Fields, { shop }: FormContext): FieldName[] {
  const wasRead = found !== null || reading === 'failed';
  const isGuess: Partial<Record<FieldName, boolean>> = {
    merchant: fields.merchant.text === '' || shop?.doubtful,
    purchaseDate: true,
    amount: true,
  };
  return FIELD_NAMES.filter((name) => {
    const { text, origin, doubtful } = fields[name];
    return doubtful || (wasRead && origin === 'default' && isGuess[name] && text !== input.confirmed[name]);
  });
}

/**
 * Every value of the form, from what was typed, what was read, the merchant's habits and the defaults, in that
 * rank. An edit's saved values compete with the origins that they were saved with.
 */
export function deriveForm(draft: Draft, context: FormContext): FormState {
  const { saved } = context;
  const { typed, confirmed } = draft.input;
  const tally = tallyOf(draft, saved);
  const withdrawn = saved !== null && withdrawsEvidence(draft, tally, saved);
  const consumable = saved && !tally.replacesSaved ? saved.consumable : tally.purchase.consumable;
  const former = saved ? savedCandidates(saved, context) : {};
  const read = readCandidates(draft, tally, context);
  const habits = habitTexts(context);
  const defaults = defaultTexts(draft, tally, context);

  const sourcesOf = (name: FieldName) => ({
    typed: typed[name],
    read: read[name],
    saved: former[name],
    habit: habits[name],
    preset: defaults[name],
    confirmed: confirmed[name],
  });
  const since = { isReadAnew: tally.replacesSaved, withdrawn, hasNewMerchant: false };
  const hasNewMerchant = ranked(sourcesOf('merchant'), since).text !== former.merchant?.text;
  const changes = { ...since, hasNewMerchant };
  const fields = byField((name) => {
    const followsTicks = name === 'amount' && draft.input.leftOut !== undefined;
    return ranked(sourcesOf(name), followsTicks ? { ...changes, isReadAnew: true } : changes);
  });
  if (draft.orderNumberGuess && fields.orderNumber.text === '')
    fields.orderNumber.offers.push(draft.orderNumberGuess);

  // The receipt's warranty is that of the item which is its product.
  const table = itemTableOf(draft, tally, saved, withdrawn);
  const isChosen = typed.product !== undefined || draft.input.items !== undefined || tally.replacesSaved;
  const ownMonths = table.items.find(({ name }) => isChosen && name === fields.product.text)?.warrantyMonths;
  const months = ownMonths ?? table.baseMonths;
  if (
    typeof ownMonths === 'number' &&
    ownMonths !== valueOf('mfrWarrantyMonths', fields.mfrWarrantyMonths.text)
  ) {
    const own: Candidate = { origin: 'read', text: months === 0 ? '' : String(months) };
    fields.mfrWarrantyMonths = ranked(
      { ...sourcesOf('mfrWarrantyMonths'), read: own },
      { ...changes, isReadAnew: true },
    );
  }

  const delivery = deliveryOf(draft, tally, fields, former);
  if (delivery?.counted) fields.returnDays = withDelivery(fields.returnDays, delivery.days);

  const texts = byField((name) => fields[name].text);
  return {
    fields,
    texts,
    values: receiptFormSchema.safeParse(texts).data ?? null,
    toCheck: thingsToCheck(draft, fields, context),
    subTotals: tally.subTotals,
    separable: tally.mixed ? tally.ticked.length : 0,
    items: rebased(table.items, table.baseMonths, months).map((item) =>
      item.name === fields.product.text && 'mfrWarrantyMonths' in typed
        ? { ...item, warrantyMonths: null }
        : item,
    ),
    itemsOrigin: table.origin,
    seller: sellerStateOf(draft, tally, saved),
    consumable,
    looksLike: tally.purchase.looksLike,
    delivery,
  };
}
