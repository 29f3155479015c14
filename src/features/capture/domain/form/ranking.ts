import { ORIGINS, type Origin } from '@/src/utils/receiptParts';

import type { Candidate, FieldState } from './FormState';

/** What each source has for one field. */
export interface Sources {
  typed?: string;
  read?: Candidate;
  /** What the receipt holds, with the origin that it was saved with. */
  saved?: Candidate;
  habit?: string;
  preset?: string;
  /** A doubtful text that the user found right. */
  confirmed?: string;
}

/** What has happened since the receipt was saved. */
export interface Changes {
  /** The reading takes the place of the saved one. */
  isReadAnew: boolean;
  /** What the saved value may have been read from is gone. */
  withdrawn: boolean;
  hasNewMerchant: boolean;
}

const MAX_OFFERS = 3;

const given = (origin: Origin, text?: string): Candidate | undefined =>
  text === undefined ? undefined : { origin, text };

function stillHolds({ origin, text }: Candidate, { withdrawn, hasNewMerchant }: Changes): boolean {
  return { typed: true, read: !withdrawn, habit: !hasNewMerchant, default: text !== '' }[origin];
}

/** The candidate of the highest rank. A reading that lost is offered, as is a saved one that it replaced. */
export function ranked(
  { typed, read, saved, habit, preset, confirmed }: Sources,
  changes: Changes,
): FieldState {
  const kept = saved && stillHolds(saved, changes) ? saved : undefined;
  const candidates = [
    given('typed', typed),
    ...(changes.isReadAnew ? [read, kept] : [kept, read]),
    given('habit', changes.hasNewMerchant ? habit : undefined),
    given('default', preset),
  ];
  const [winner] = ORIGINS.flatMap((origin) => candidates.filter((one) => one?.origin === origin));
  const { text = '', origin = 'default' } = winner ?? {};
  const doubtful = Boolean(winner?.doubtful) && text !== confirmed && text !== saved?.text;

  const replaced = saved?.origin === 'read' && origin !== 'typed' ? [saved.text] : [];
  const others = doubtful ? (read?.runnersUp ?? []) : [read?.text ?? ''];
  const offers = [...new Set([...others, ...replaced])].filter((offer) => offer !== '' && offer !== text);
  return {
    text,
    origin,
    doubtful,
    offers: offers.slice(0, MAX_OFFERS),
    place: read?.place,
    sentence: read?.sentence,
  };
}
