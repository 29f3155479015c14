import { randomUUID } from 'expo-crypto';

import type { Attachment } from '@/src/features/receipts/domain';
import { Failure, failureCodeOf } from '@/src/utils/failure';

import { newDraft, withPage } from '../../domain/draft';
import type { IncomingFile } from '../../domain/fileKind';
import type { Pile, Refusal } from '../../domain/pile';
import { adoptOrRemove, findDraftWithFile, removeCopies, sourceOf } from '../draftPages';
import { putDraft } from '../draftStore';
import { storeIncoming } from '../pageFiles';
import { recallPick } from './heldPicks';
import { changePile } from './pileStore';

const without = (pile: Pile, { uri }: IncomingFile): Pile => ({
  ...pile,
  incoming: pile.incoming.filter((other) => other.uri !== uri),
  stalledLaunches: 0,
});

/** False if the user has discarded the pile meanwhile. */
const isWanted = ({ incoming }: Pile, { uri }: IncomingFile): boolean =>
  incoming.some((other) => other.uri === uri);

function beginDraft(file: IncomingFile, page: Attachment): Promise<void> {
  return changePile(async (pile, db) => {
    if (!isWanted(pile, file)) throw new Failure('not-found');
    if (await findDraftWithFile(db, page.sourceSha256)) throw new Failure('already-waiting');
    const draft = withPage(newDraft(randomUUID(), sourceOf(page)), page);
    await putDraft(db, draft);
    return { ...without(pile, file), unread: [...pile.unread, draft.id] };
  });
}

export function refuseFile(file: IncomingFile, reason: Refusal['reason']): Promise<void> {
  return changePile((pile) =>
    isWanted(pile, file)
      ? { ...without(pile, file), refused: [...pile.refused, { name: file.name ?? null, reason }] }
      : pile,
  );
}

/** Makes an incoming file an unread draft, or notes why it cannot be one. */
export async function storeFile(file: IncomingFile, isFromEarlierRun: boolean): Promise<void> {
  const reachable = isFromEarlierRun ? await recallPick(file) : file;
  try {
    const page = await storeIncoming(reachable);
    await adoptOrRemove(page, () => beginDraft(file, page));
  } catch (error) {
    const code = failureCodeOf(error);
    await refuseFile(file, isFromEarlierRun && code === 'unexpected' ? 'interrupted' : code);
  }
  removeCopies([reachable]);
}
