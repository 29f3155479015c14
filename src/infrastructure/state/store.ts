import { combineSlices, configureStore } from '@reduxjs/toolkit';

import { onDbChange } from '@/src/infrastructure/database/database';

import { queries } from './queries';

/** A feature with a slice of its own adds it with `slice.injectInto(rootReducer)`. */
export const rootReducer = combineSlices(queries);

export const store = configureStore({
  reducer: rootReducer,
  // Both checks walk the whole state on every action, which a long list makes slow.
  middleware: (defaults) =>
    defaults({ immutableCheck: false, serializableCheck: false }).concat(queries.middleware),
  // By default a query's result waits for the next frame, which makes a search a frame slower.
  enhancers: (defaults) => defaults({ autoBatch: { type: 'tick' } }),
});

onDbChange((topics) => store.dispatch(queries.util.invalidateTags([...topics])));
