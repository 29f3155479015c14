import { askUser } from '@/components/askUser';
import { readDb } from '@/src/infrastructure/database/database';
import { currentLocale } from '@/src/infrastructure/localization/locale';

import { editMerchant, findNamesake, joinMerchants, requireMerchant } from '../data/merchantChanges';
import { firstContact, isSameName, type Merchant, type MerchantContact } from '../domain/merchant';
import type { MerchantEdit } from '../domain/merchantForm';
import { clashingFields } from '../domain/merging';

// The questions around saving and merging, all about typed details. Each step resolves to false where the user backed out.

/** Null if the user backs out. */
async function settleContact(kept: Merchant, absorbed: MerchantContact): Promise<MerchantContact | null> {
  const { t } = currentLocale();
  const contact = firstContact(kept, absorbed);
  for (const field of clashingFields(kept, absorbed)) {
    const answer = await askUser({
      title: t(`merchants.merge.which.${field}`),
      choices: [
        { answer: 'kept', label: kept[field] ?? '', kind: 'tinted' },
        { answer: 'absorbed', label: absorbed[field] ?? '', kind: 'tinted' },
        { answer: 'cancel', label: t('common.cancel'), kind: 'quiet' },
      ],
    });
    if (answer === 'absorbed') contact[field] = absorbed[field];
    else if (answer !== 'kept') return null;
  }
  return contact;
}

async function merge(kept: Merchant, absorbed: Merchant): Promise<boolean> {
  const contact = await settleContact(kept, absorbed);
  if (contact) await joinMerchants(kept.id, absorbed.id, contact);
  return contact !== null;
}

function askToMerge(title: string, kept: Merchant, absorbed: Merchant, canKeepBoth = false) {
  const { t } = currentLocale();
  return askUser({
    title,
    text: t('merchants.merge.text', { kept: kept.name, absorbed: absorbed.name }),
    choices: [
      { answer: 'merge', label: t('merchants.merge.confirm') },
      ...(canKeepBoth
        ? [{ answer: 'both', label: t('merchants.merge.keepBoth'), kind: 'tinted' } as const]
        : []),
      { answer: 'cancel', label: t('common.cancel'), kind: 'quiet' },
    ],
  });
}

export async function confirmMerge(keptId: string, absorbed: Merchant): Promise<boolean> {
  const kept = await readDb((db) => requireMerchant(db, keptId));
  const title = currentLocale().t('merchants.merge.question', { name: kept.name });
  return (await askToMerge(title, kept, absorbed)) === 'merge' && merge(kept, absorbed);
}

/** Saves the changed fields. A name that another merchant has leads to the offer to merge. */
export async function saveChanges(merchant: Merchant, changes: Partial<MerchantEdit>): Promise<boolean> {
  const edited = { ...merchant, ...changes };
  const namesake = await findNamesake(merchant, edited.name);
  if (namesake) {
    const title = currentLocale().t('merchants.merge.exists', { name: namesake.name });
    const answer = await askToMerge(title, namesake, merchant, !isSameName(namesake.name, edited.name));
    if (answer !== 'both') return answer === 'merge' && merge(namesake, edited);
  }
  await editMerchant(merchant.id, changes);
  return true;
}
