import { readDb } from '@/src/infrastructure/database/database';
import { queries } from '@/src/infrastructure/state/queries';

import { readSettings } from '../data/settingsStore';
import type { Settings } from '../domain/settings';

export const { useSettingsQuery } = queries.injectEndpoints({
  endpoints: (build) => ({
    settings: build.query<Settings, void>({
      query: () => () => readDb(readSettings),
      providesTags: ['settings'],
    }),
  }),
});
