import { DEFAULT_CATEGORIES } from '@/src/features/categories/domain/category';
import { daysBetween } from '@/src/utils/calendar';
import { ORIGINS } from '@/src/utils/receiptParts';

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
import { readCandidates } from './readValues';
import { savedCandidates, withdrawsEvidence } from './savedValues';
import { sellerStateOf } from './seller';
import { tallyOf, type Tally } from './tally';

type Fields = FormState['fields'];

const MAX_OFFERS = 3;
const EXPECTED_ON_A_RECEIPT: FieldName[] = ['merchant', 'purchaseDate', 'amount'];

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

/** The first candidate of the highest rank. A reading that lost is offered, as is what it replaced. */
function settled(
  candidates: (Candidate | undefined)[],
  read: Candidate | undefined,
  { former, confirmed }: { former?: Candidate; confirmed?: string },
): FieldState {
  const [winner] = ORIGINS.flatMap((origin) =>
    candidates.filter((candidate) => candidate?.origin === origin),
  );
  const { text = '', origin = 'default' } = winner ?? {};
  const wasChecked = text === confirmed || text === former?.text;
  const doubtful = Boolean(winner?.doubtful) && !wasChecked;
  const replaced = former?.origin === 'read' && origin !== 'typed' ? [former.text] : [];
  const others = doubtful ? (read?.runnersUp ?? []) : [read?.text ?? ''];
  const offers = [...new Set([...others, ...replaced])].filter((offer) => offer !== '' && offer !== text);
  return {
    text,
    origin,
    doubtful,
    offers: offers.slice(0, MAX_OFFERS),
    place: read?.place,
    sentence: read?.sentence,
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

  function settle(
    name: FieldName,
    hasNewMerchant: boolean,
    found = read[name],
    outranksSaved = false,
  ): FieldState {
    const given = (origin: Candidate['origin'], text?: string) =>
      text === undefined ? undefined : { origin, text };
    const before = former[name];
    const stale = { typed: false, read: withdrawn, habit: hasNewMerchant, default: before?.text === '' };
    const kept = before && !stale[before.origin] ? before : undefined;
    const candidates = [
      given('typed', typed[name]),
      ...(tally.replacesSaved || outranksSaved ? [found, kept] : [kept, found]),
      given('habit', hasNewMerchant ? habits[name] : undefined),
      given('default', defaults[name]),
    ];
    return settled(candidates, found, { former: before, confirmed: confirmed[name] });
  }

  const hasNewMerchant = settle('merchant', false).text !== former.merchant?.text;
  const fields = byField((name) =>
    settle(name, hasNewMerchant, read[name], name === 'amount' && draft.input.leftOut !== undefined),
  );
  if (draft.orderNumberGuess && fields.orderNumber.text === '')
    fields.orderNumber.offers.push(draft.orderNumberGuess);

  // The receipt's warranty is that of the item which is its product.
  const table = itemTableOf(draft, tally, saved, withdrawn);
  const isChosen = typed.product !== undefined || draft.input.items !== undefined || tally.replacesSaved;
  const ownMonths = table.items.find(({ name }) => isChosen && name === fields.product.text)?.warrantyMonths;
  const months = ownMonths ?? table.baseMonths;
  if (months !== table.baseMonths) {
    const own: Candidate = { origin: 'read', text: months === 0 ? '' : String(months) };
    fields.mfrWarrantyMonths = settle('mfrWarrantyMonths', hasNewMerchant, own, true);
  }

  const delivery = deliveryOf(draft, tally, fields, former);
  if (delivery?.counted) {
    const { text, origin } = fields.returnDays;
    // As a default or a habit it would give way to the next one.
    const counted = {
      text: String(Number(text) + delivery.days),
      origin: origin === 'typed' ? origin : 'read',
    } as const;
    fields.returnDays = { ...fields.returnDays, ...counted, offers: [] };
  }

  const wasRead = draft.found !== null || draft.reading === 'failed';
  const isMissing = (name: FieldName): boolean =>
    EXPECTED_ON_A_RECEIPT.includes(name) &&
    fields[name].origin === 'default' &&
    fields[name].text !== confirmed[name] &&
    (fields[name].text === '' || name === 'purchaseDate');
  const texts = byField((name) => fields[name].text);
  return {
    fields,
    texts,
    values: receiptFormSchema.safeParse(texts).data ?? null,
    toCheck: FIELD_NAMES.filter((name) => fields[name].doubtful || (wasRead && isMissing(name))),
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
