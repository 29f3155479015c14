import { usePathname } from 'expo-router';
import debounce from 'lodash.debounce';
import { useEffect, useState } from 'react';

import { onDbChange } from '@/src/infrastructure/database/database';
import { queries } from '@/src/infrastructure/state/queries';
import { store } from '@/src/infrastructure/state/store';
import { createSerialQueue } from '@/src/utils/serialQueue';

import { createLateReader } from '../data/lateReading';
import { indexNextChanges } from '../data/search/searchIndex';
import { keepReserve } from '../data/storageReserve';

// Each waits until the screen that caused it has been drawn.
const INDEX_AFTER_MS = 1000;
const READ_AFTER_MS = 5000;
// A pile of files writes to its drafts between one file and the next.
const READ_AFTER_CAPTURE_MS = 30_000;

/** Where no capture is under way. */
const QUIET_PATHS = ['/', '/receipt', '/merchants', '/merchant', '/settings'];

function useSearchIndexing(): void {
  useEffect(() => {
    const inTurn = createSerialQueue();
    let mounted = true;
    async function catchUp(): Promise<void> {
      let batches = 0;
      while (mounted && (await indexNextChanges()) === 'more') batches++;
      // A search indexes one batch by itself. One that was made during a longer backlog has to be made again.
      if (batches > 0) store.dispatch(queries.util.invalidateTags(['receipts']));
    }
    const soon = debounce(() => void inTurn(catchUp).catch(console.warn), INDEX_AFTER_MS);
    const stop = onDbChange(
      (topics) => (topics.includes('receipts') || topics.includes('merchants')) && soon(),
    );
    soon();
    return () => {
      mounted = false;
      stop();
      soon.cancel();
    };
  }, []);
}

function useLateReading(): void {
  const [readDue] = useState(createLateReader);
  const isQuiet = QUIET_PATHS.includes(usePathname());

  useEffect(() => {
    if (!isQuiet) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    let reading: AbortController | undefined;
    function startIn(delay: number): void {
      timer = setTimeout(() => {
        const own = (reading = new AbortController());
        timer = undefined;
        void readDue(own.signal)
          .catch(console.warn)
          .then(() => reading === own && (reading = undefined));
      }, delay);
    }
    function giveWay(): void {
      clearTimeout(timer);
      reading?.abort();
    }
    const stop = onDbChange((topics) => {
      if (topics.includes('drafts')) {
        giveWay();
        startIn(READ_AFTER_CAPTURE_MS);
      } else if (topics.includes('receipts') && !timer && !reading) startIn(READ_AFTER_MS);
    });
    startIn(READ_AFTER_MS);
    return () => {
      stop();
      giveWay();
    };
  }, [isQuiet, readDue]);
}

/** Looks after saved receipts in the background: their search index, their text, and room to delete them. */
export function ReceiptService(): null {
  useSearchIndexing();
  useLateReading();
  useEffect(() => {
    const timer = setTimeout(() => void keepReserve().catch(console.warn), INDEX_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return null;
}
