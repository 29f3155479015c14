import { usePreventRemove } from '@react-navigation/native';
import { useNavigation } from 'expo-router';
import { useRef } from 'react';

import { readDb } from '@/src/infrastructure/database/database';

import { discardDraft, findDraft } from '../data/draftStore';
import { confirmDiscard } from './confirmDiscard';
import { undoBrowserBack } from './undoBrowserBack';

/** Every way back asks first, then discards the draft. Once it is saved, the way is free. */
export function useDiscardOnLeave(draftId: string, enabled: boolean): void {
  const navigation = useNavigation();
  const asking = useRef(false);

  async function mayLeave(): Promise<boolean> {
    const draft = await readDb((db) => findDraft(db, draftId));
    if (!draft) return true;
    if (!(await confirmDiscard(draft))) return false;
    await discardDraft(draftId);
    return true;
  }

  usePreventRemove(enabled, ({ data }) => {
    if (asking.current) return;
    asking.current = true;
    void mayLeave()
      // A draft that cannot be discarded, as on a full disk, must not trap the user. It is offered again later.
      .catch(() => true)
      .then((leave) => {
        asking.current = false;
        if (leave) navigation.dispatch(data.action);
        else undoBrowserBack();
      });
  });
}
