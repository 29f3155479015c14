import { readDb } from '@/src/infrastructure/database/database';
import { queries } from '@/src/infrastructure/state/queries';

import { readQuota } from '../data/quotaStore';
import { testBilling } from '../data/testBilling';
import type { Price } from '../domain/Billing';
import type { Quota } from '../domain/quota';

export const { useQuotaQuery, useOfferQuery } = queries.injectEndpoints({
  endpoints: (build) => ({
    quota: build.query<Quota, void>({
      query: () => () => readDb(readQuota),
      providesTags: ['receipts', 'settings'],
    }),
    offer: build.query<{ price: Price | null; unlocked: boolean }, void>({
      query: () => async () => ({
        price: await testBilling.getPrice(),
        unlocked: await testBilling.isUnlocked(),
      }),
      providesTags: ['settings'],
    }),
  }),
});
