import { useMemo, useRef, useState } from 'react';

import { failureCodeOf, type FailureCode } from '@/src/utils/failure';

import { changeDraft } from '../data/draftStore';
import type { OpenDraft } from '../data/openDraft';
import { withInput } from '../domain/draft';
import type { Choice } from '../domain/form/choices';
import { deriveForm } from '../domain/form/deriveForm';

/** A draft under the user's hands. A choice shows at once, and is stored behind it. */
export interface DraftEditor extends OpenDraft {
  choose: (choice: Choice) => void;
  /** Why the latest input could not be stored. */
  failure: FailureCode | null;
}

export function useDraftEditor(open: OpenDraft): DraftEditor {
  const { draft: stored, context } = open;
  const [input, setInput] = useState(stored.input);
  const [failure, setFailure] = useState<FailureCode | null>(null);
  // Every write carries the whole input, so that a failed one loses nothing.
  const latest = useRef(input);
  const writeWaiting = useRef(false);
  const draft = useMemo(() => ({ ...stored, input }), [stored, input]);
  const form = useMemo(() => deriveForm(draft, context), [draft, context]);

  // Fast typing joins the write that is still waiting for its turn.
  async function store(): Promise<void> {
    if (writeWaiting.current) return;
    writeWaiting.current = true;
    try {
      await changeDraft(stored.id, (current) => {
        writeWaiting.current = false;
        return withInput(current, latest.current);
      });
      setFailure(null);
    } catch (error) {
      writeWaiting.current = false;
      setFailure(failureCodeOf(error));
    }
  }

  function choose(choice: Choice): void {
    const before = latest.current;
    latest.current = choice(
      before,
      before === input ? form : deriveForm({ ...stored, input: before }, context),
    );
    setInput(latest.current);
    void store();
  }

  return { ...open, draft, form, choose, failure };
}
