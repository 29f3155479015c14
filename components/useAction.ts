import { useRef, useState } from 'react';

import { failureCodeOf, type FailureCode } from '@/src/utils/failure';

export interface Action {
  /** Does nothing while an earlier task runs, so a double tap acts once. Never rejects. */
  run: (task: () => Promise<unknown>) => Promise<void>;
  busy: boolean;
  /** Why the last task failed, for a FailureNotice. */
  failure: FailureCode | null;
}

export function useAction(): Action {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<FailureCode | null>(null);

  async function run(task: () => Promise<unknown>): Promise<void> {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setFailure(null);
    try {
      await task();
    } catch (error) {
      const code = failureCodeOf(error);
      if (code === 'unexpected') console.error(error);
      setFailure(code);
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return { run, busy, failure };
}
