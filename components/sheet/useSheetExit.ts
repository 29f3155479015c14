import { useEffect, useRef, useState } from 'react';

export const SLIDE_OUT_MS = 180;

/** Slides the sheet away. `then` runs once it has fully closed: iOS can freeze if a picker opens sooner. */
export type CloseSheet = (then?: () => unknown) => void;

interface SheetExit {
  phase: 'open' | 'sliding' | 'out';
  close: CloseSheet;
}

/** Calls `onClose` once the sheet has slid out and nothing `lingers` of it. A second `close` is ignored. */
export function useSheetExit(onClose: () => void, lingers = false): SheetExit {
  const [phase, setPhase] = useState<SheetExit['phase']>('open');
  const asked = useRef<{ then?: () => unknown; done?: boolean }>(null);

  useEffect(() => {
    if (phase !== 'sliding') return;
    const timer = setTimeout(() => setPhase('out'), SLIDE_OUT_MS);
    return () => clearTimeout(timer);
  }, [phase]);

  useEffect(() => {
    if (phase !== 'out' || lingers || !asked.current || asked.current.done) return;
    asked.current.done = true;
    onClose();
    asked.current.then?.();
  });

  return {
    phase,
    close(then) {
      if (asked.current) return;
      asked.current = { then };
      setPhase('sliding');
    },
  };
}
