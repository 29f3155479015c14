import { resolveMerchant } from '@/src/features/merchants/data/merchantMatching';
import { sellerEvidenceOf } from '@/src/features/merchants/domain/evidence';
import { findReceipt, putReceipt } from '@/src/features/receipts/data/receiptStore';
import { readSettings } from '@/src/features/settings/data/settingsStore';
import { writeDb } from '@/src/infrastructure/database/database';
import { removeAttachmentFiles } from '@/src/infrastructure/files/attachmentFiles';
import { Failure } from '@/src/utils/failure';

import { acceptedSeller, pagesToSave } from '../domain/draft';
import { subTotalsOf } from '../domain/invoiceSum';
import type { FormValues } from '../domain/receiptForm';
import { deleteDraft, findDraft } from './draftStore';

/** Turns a draft into the receipt of the same id. No file moves, so a failure leaves the draft as it was. */
export async function saveDraft(id: string, { merchant, ...values }: FormValues): Promise<void> {
  const unused = await writeDb(['receipts', 'merchants', 'reminders', 'drafts'], async (db) => {
    const draft = await findDraft(db, id);
    if (!draft) throw new Failure('not-found');
    const saved = await findReceipt(db, id);

    const shop = {
      printedName: draft.printedName,
      seller: acceptedSeller(draft),
      url: values.orderUrl,
    };
    const replaced = await putReceipt(db, id, {
      ...values,
      merchantId: merchant ? await resolveMerchant(db, { ...shop, name: merchant, receiptId: id }) : null,
      orderNumber: values.orderNumber || null,
      categoryId: values.categoryId || null,
      statutoryMonths: (saved ?? (await readSettings(db))).statutoryMonths,
      subTotals: subTotalsOf(draft.invoices, values.amount, values.currency).map((amount) => ({
        amount,
        leftOut: false,
      })),
      items: null,
      seller: sellerEvidenceOf(shop) ?? saved?.seller ?? null,
      origins: Object.fromEntries(draft.decided.map((field) => [field, 'typed'])),
      consumable: false,
      source: draft.source,
      pages: pagesToSave(draft, saved?.pages ?? []),
    });
    await deleteDraft(db, draft);
    return replaced;
  });
  await removeAttachmentFiles(unused);
}
