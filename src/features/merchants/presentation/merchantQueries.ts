import { listMerchantReceipts } from '@/src/features/receipts/data/receiptRows';
import type { ReceiptRow } from '@/src/features/receipts/domain/receipt';
import { readDb, type Db } from '@/src/infrastructure/database/database';
import { queries } from '@/src/infrastructure/state/queries';

import { listMerchantRows, type MerchantRow } from '../data/merchantRows';
import { followMerchant } from '../data/merchantStore';
import { findReadDetails } from '../data/sellerRows';
import type { Merchant } from '../domain/merchant';
import { withReadDetails, type ReadDetails } from '../domain/pageDetails';

export interface MerchantPage {
  /** With the details that the page shows. */
  merchant: Merchant;
  /** With only those that the user typed. */
  stored: Merchant;
  read: ReadDetails;
  receipts: ReceiptRow[];
}

async function readPage(db: Db, id: string): Promise<MerchantPage | null> {
  const stored = await followMerchant(db, id);
  if (!stored) return null;
  const read = await findReadDetails(db, stored);
  const receipts = await listMerchantReceipts(db, stored.id);
  return { merchant: withReadDetails(stored, read), stored, read, receipts };
}

export const { useMerchantRowsQuery, useMerchantPageQuery } = queries.injectEndpoints({
  endpoints: (build) => ({
    merchantRows: build.query<MerchantRow[], void>({
      query: () => () => readDb(listMerchantRows),
      providesTags: ['merchants', 'receipts'],
    }),
    merchantPage: build.query<MerchantPage | null, string>({
      query: (id) => () => readDb((db) => readPage(db, id)),
      providesTags: ['merchants', 'receipts'],
    }),
  }),
});
