import { getLocales } from 'expo-localization';

import { listCategories } from '@/src/features/categories/data';
import { listMisnamed, proposeForName, proposeMerchant, type Misnamed } from '@/src/features/merchants/data';
import { findReceipt } from '@/src/features/receipts/data';
import { readSettings } from '@/src/features/settings/data';
import type { Db } from '@/src/infrastructure/database/database';
import { currentLocale } from '@/src/infrastructure/localization/locale';
import { cleanText } from '@/src/utils/cleanText';
import { CURRENCIES } from '@/src/utils/currencies';

import type { Draft } from '../domain/draft';
import { deriveForm } from '../domain/form/deriveForm';
import type { FormContext, FormState, KnownShop } from '../domain/form/FormState';
import { shopEvidenceIn } from '../domain/form/seller';

/** A draft with all that it stands for. */
export interface OpenDraft {
  draft: Draft;
  context: FormContext;
  form: FormState;
}

const FALLBACK_CURRENCY = 'EUR';

async function knownShop(db: Db, form: FormState, { defaults }: FormContext): Promise<KnownShop | null> {
  const { text, origin } = form.fields.merchant;
  const isTyped = origin === 'typed';
  // A marketplace is known by its name alone, as the details are its seller's.
  const shop = text === form.seller.marketplace ? { printedName: text } : shopEvidenceIn(form);
  const recognised = isTyped ? null : await proposeMerchant(db, shop);
  const proposal = recognised ?? (await proposeForName(db, cleanText(text)));
  if (!proposal) return null;
  const { name, doubtful, categoryId, returnDays, noDeadlines } = proposal;
  const kept = noDeadlines === false ? { statutoryMonths: defaults.statutoryMonths } : {};
  const forMeals = noDeadlines ? { returnDays: 0, statutoryMonths: 0 } : kept;
  return {
    name,
    doubtful,
    // A typed name does not stand for the printed one.
    askedFor: isTyped ? null : (form.seller.printedName ?? ''),
    habits: { categoryId, ...(form.consumable ? forMeals : { returnDays: returnDays ?? undefined }) },
  };
}

export async function openDraft(db: Db, draft: Draft): Promise<OpenDraft> {
  const { defaultReturnDays: returnDays, statutoryMonths } = await readSettings(db);
  const local = getLocales()[0]?.currencyCode ?? '';
  const unaware: FormContext = {
    saved: draft.savedHashes ? await findReceipt(db, draft.id) : null,
    defaults: { currency: CURRENCIES.has(local) ? local : FALLBACK_CURRENCY, returnDays, statutoryMonths },
    shop: null,
    categoryIds: (await listCategories(db)).map(({ id }) => id),
    language: currentLocale().language,
  };
  const context = { ...unaware, shop: await knownShop(db, deriveForm(draft, unaware), unaware) };
  return { draft, context, form: deriveForm(draft, context) };
}

/** The shop's other receipts that still bear the name which this draft corrects. */
export async function findMisnamed(db: Db, { draft, form }: OpenDraft): Promise<Misnamed | null> {
  const name = cleanText(draft.input.typed.merchant ?? '');
  return listMisnamed(db, { ...shopEvidenceIn(form), name, receiptId: draft.id });
}

/** Whether it can be saved without a look: read, valid and with nothing marked. */
export function isReady({ draft, form }: OpenDraft): boolean {
  return draft.reading === 'settled' && form.values !== null && form.toCheck.length === 0;
}
