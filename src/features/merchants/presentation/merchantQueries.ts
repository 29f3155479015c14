import { skipToken } from '@reduxjs/toolkit/query';

import { listMerchantReceipts } from '@/src/features/receipts/data';
import type { ReceiptRow } from '@/src/features/receipts/domain';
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
  /** The newest ones. See `useAllReceipts`. */
  receipts: ReceiptRow[];
}

const FIRST_RECEIPTS = 50;

async function readPage(db: Db, id: string): Promise<MerchantPage | null> {
  const stored = await followMerchant(db, id);
  if (!stored) return null;
  const read = await findReadDetails(db, stored);
  const receipts = await listMerchantReceipts(db, stored.id, FIRST_RECEIPTS);
  return { merchant: withReadDetails(stored, read), stored, read, receipts };
}

export const { useMerchantRowsQuery, useMerchantPageQuery, useMerchantReceiptsQuery } =
  queries.injectEndpoints({
    endpoints: (build) => ({
      merchantRows: build.query<MerchantRow[], void>({
        query: () => () => readDb(listMerchantRows),
        providesTags: ['merchants', 'receipts'],
      }),
      merchantReceipts: build.query<ReceiptRow[], string>({
        query: (id) => () => readDb((db) => listMerchantReceipts(db, id)),
        providesTags: ['merchants', 'receipts'],
        keepUnusedDataFor: 0,
      }),
      merchantPage: build.query<MerchantPage | null, string>({
        query: (id) => () => readDb((db) => readPage(db, id)),
        providesTags: ['merchants', 'receipts'],
      }),
    }),
  });

/** Undefined while they load, which begins once the page is shown, so that it never waits for thousands. */
export function useAllReceipts(page: MerchantPage | null | undefined): ReceiptRow[] | undefined {
  const hasMore = page?.receipts.length === FIRST_RECEIPTS;
  const { currentData } = useMerchantReceiptsQuery(hasMore ? page.merchant.id : skipToken);
  return hasMore ? currentData : page?.receipts;
}
