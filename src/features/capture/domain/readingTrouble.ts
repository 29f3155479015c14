import type { Draft } from './draft';

export interface ReadingTrouble {
  /** `nothing`: the pages were looked at, and hold nothing that a receipt would. */
  cause: 'nothing' | 'engine' | 'stopped' | 'page';
  /** The pages that are missing from the reading, from 0. Empty where all are. */
  pages: number[];
  /** Whether reading again may give more. */
  mayHelp: boolean;
}

export function readingTrouble({ reading, found }: Draft, stopped: boolean): ReadingTrouble | null {
  if (reading === 'due') return stopped ? { cause: 'stopped', pages: [], mayHelp: true } : null;
  const unread = found?.unread ?? [];
  const causes = unread.map(({ cause }) => cause);
  const cause = (['engine', 'stopped'] as const).find((one) => causes.includes(one));
  if (reading === 'failed')
    return { cause: cause ?? 'nothing', pages: [], mayHelp: !found || unread.length > 0 };
  return unread.length > 0
    ? { cause: cause ?? 'page', pages: unread.map(({ page }) => page), mayHelp: true }
    : null;
}

/** [1, 2, 3, 6] → "2–4, 7" */
export function pageRanges(pages: readonly number[]): string {
  const all = new Set(pages);
  const lasts = pages.filter((page) => !all.has(page + 1));
  return pages
    .filter((page) => !all.has(page - 1))
    .map((first, index) => [...new Set([first + 1, (lasts[index] ?? first) + 1])].join('–'))
    .join(', ');
}
