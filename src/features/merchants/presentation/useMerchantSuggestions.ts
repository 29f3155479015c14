import { readDb } from '@/src/infrastructure/database/database';
import { queries } from '@/src/infrastructure/state/queries';

import { suggestMerchantNames } from '../data/merchantRows';

const { useMerchantNamesLikeQuery } = queries.injectEndpoints({
  endpoints: (build) => ({
    merchantNamesLike: build.query<string[], string>({
      query: (text) => () => readDb((db) => suggestMerchantNames(db, text)),
      providesTags: ['merchants'],
      keepUnusedDataFor: 0,
    }),
  }),
});

/** Names of saved merchants that complete `text`. For an empty text, the most recent ones. */
export function useMerchantSuggestions(text: string): string[] {
  return useMerchantNamesLikeQuery(text).data ?? [];
}
