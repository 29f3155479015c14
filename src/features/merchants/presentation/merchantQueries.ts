import { listMerchantReceipts } from '@/src/features/receipts/data/receiptRows';
import type { ReceiptRow } from '@/src/features/receipts/domain/receipt';
import { readDb, type Db } from '@/src/infrastructure/database/database';
import { queries } from '@/src/infrastructure/state/queries';

import { listMerchantRows, type MerchantRow } from '../data/merchantRows';
import { followMerchant } from '../data/merchantStore';
import type { Merchant } from '../domain/merchant';

export interface MerchantPage {
  merchant: Merchant;
  receipts: ReceiptRow[];
}

async function readPage(db: Db, id: string): Promise<MerchantPage | null> {
  const merchant = await followMerchant(db, id);
  return merchant && { merchant, receipts: await listMerchantReceipts(db, merchant.id) };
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
