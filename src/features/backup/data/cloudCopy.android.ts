// Android's cloud backup skips an app that holds over 25 MB. So it is given a compact copy of the data and nothing
// else (see plugins/withReceiptBackup.js), which a new phone merges at its first launch.
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { AppState } from 'react-native';

import { onDbChange, readDb, writeDb, type Topic } from '@/src/infrastructure/database/database';
import { readLocalValue, writeLocalValue } from '@/src/infrastructure/database/localValues';
import { failureCodeOf } from '@/src/utils/failure';
import { createSerialQueue } from '@/src/utils/serialQueue';

import { openBackup } from './openBackup';
import { sinkInto, sourceAt } from './phoneFiles';
import { restoreBackup } from './restoreBackup';
import { writeCompactBackup } from './writeBackup';

const MAX_COPY_BYTES = 12 * 1024 * 1024;
const PAUSE_AFTER_CHANGE_MS = 5 * 60_000;
const COPIED_TOPICS: readonly Topic[] = ['receipts', 'merchants', 'categories', 'settings'];

/** Absent in a database that has not taken the copy in. Then `stale` or `fresh`, so a killed app catches up. */
const STATE_KEY = 'cloudCopy';

const enqueue = createSerialQueue();
const folder = (): Directory => new Directory(Paths.document, 'cloud-copy');
const copies = (): File[] =>
  folder().exists
    ? folder()
        .list()
        .filter((entry) => entry instanceof File)
    : [];
const readState = (): Promise<unknown> => readDb((db) => readLocalValue(db, STATE_KEY));
const setState = (state: 'stale' | 'fresh'): Promise<void> =>
  writeDb([], (db) => writeLocalValue(db, STATE_KEY, state));

async function takeInCopies(): Promise<void> {
  if (await readState()) return;
  for (const copy of copies()) {
    try {
      await restoreBackup(await openBackup(sourceAt(copy)), { report: () => undefined });
    } catch (error) {
      // Any other copy may still be read later, and must not be replaced until then.
      if (!['backup-damaged', 'backup-foreign'].includes(failureCodeOf(error))) throw error;
    }
  }
  await setState('stale');
}

/** The former copy goes only once the new one is in its place. */
async function writeCopy(): Promise<void> {
  const former = copies();
  const file = new File(Paths.cache, 'cloud-copy.zip');
  const sink = sinkInto(file, async () => {
    folder().create({ idempotent: true });
    file.move(new File(folder(), `${randomUUID()}.zip`));
  });
  await writeCompactBackup(sink, MAX_COPY_BYTES);
  for (const copy of former) copy.delete();
}

/** Renews the copy when the user leaves the app, or a while after a change. Returns the function that stops it. */
export function keepCloudCopy(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let changes = 0;
  let isStopped = false;
  const later = (task: () => Promise<void>): void =>
    void enqueue(async () => (isStopped ? undefined : task())).catch(
      (error) => isStopped || console.warn(error),
    );

  const renew = (): void => {
    clearTimeout(timer);
    later(async () => {
      const state = await readState();
      // A transfer from another phone brings the database without the copy.
      if (!state || (state === 'fresh' && copies().length > 0)) return;
      const changesBefore = changes;
      await writeCopy();
      if (changes === changesBefore) await setState('fresh');
    });
  };
  const stopListening = onDbChange((topics) => {
    if (!topics.some((topic) => COPIED_TOPICS.includes(topic))) return;
    changes++;
    later(async () => void ((await readState()) === 'fresh' && (await setState('stale'))));
    clearTimeout(timer);
    timer = setTimeout(renew, PAUSE_AFTER_CHANGE_MS);
  });
  const leaving = AppState.addEventListener('change', (state) => state === 'background' && renew());

  later(takeInCopies);
  return () => {
    isStopped = true;
    clearTimeout(timer);
    stopListening();
    leaving.remove();
  };
}
