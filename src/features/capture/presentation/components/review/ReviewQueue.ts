import type { ReactNode } from 'react';

/** What changes when Review shows one of several drafts. Going back then keeps the draft, unasked. */
export interface ReviewQueue {
  title: string;
  saveLabel: string;
  /** Takes the place of opening Detail. */
  onSaved: (unsavedIds: string[]) => void;
  /** Save and Skip rest, so that a double tap does not reach the next receipt. */
  resting: boolean;
  skipLabel: string;
  /** Takes the place of Cancel. */
  onSkip: () => void;
  /** Controls at the end of the header. */
  actions?: ReactNode;
  /** Shown above the form. */
  notice?: ReactNode;
}
