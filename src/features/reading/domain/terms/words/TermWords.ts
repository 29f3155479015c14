import type { GoodsKind } from '../../TextReader';

/** What a clause can be about. */
export type Topic =
  | 'warranty'
  | 'plan' // cover that is sold
  | 'returns'
  | 'exchange'
  | 'refund'
  | 'final' // says by itself that nothing is taken back
  | 'statutory'
  | 'otherMatter'; // has periods too, which are neither warranty nor return

export type Unit = 'hours' | 'days' | 'weeks' | 'fortnights' | 'months' | 'years' | 'lifetime';

/** States in which goods are sold, often on terms of their own. */
export type Condition = 'reduced' | 'used' | 'custom';

export type Sense =
  | Topic
  | Unit
  | Condition
  | GoodsKind // whole departments
  | 'incidental' // another matter, except in a sentence about returns
  | 'since'
  | 'sideMatter' // what a period is about only if no topic is named
  | 'protection' // a plan if it is sold for a time
  | 'half'
  | 'until'
  | 'upTo'
  | 'within'
  | 'not'
  | 'without'
  | 'except'
  | 'if'
  | 'only'
  | 'required'
  | 'besides' // sets the statutory right apart from what is granted
  | 'maker'
  // For whom, and after which step
  | 'member'
  | 'customer'
  | 'card'
  | 'registration'
  | 'proof'
  | 'fault'
  | 'unwanted'
  | 'handled' // opened, worn: what the buyer may do to the goods later
  | 'payout' // how long the money takes
  | 'cash'
  // Whether it was bought
  | 'offer'
  | 'may'
  | 'declined'
  | 'included'
  | 'extend'
  | 'extra'
  | 'by'
  | 'to'
  | 'inTotal'
  // For which goods
  | 'for'
  | 'with'
  | 'all'
  | 'this'
  | 'part'
  | 'niche' // goods that policies single out
  // The frame of the sentence
  | 'and'
  | 'but'
  | 'link' // no sentence ends with it
  | 'plain' // names no goods and changes nothing
  // Outside of policies
  | 'delivery'
  | 'refundTitle'
  | 'giftTitle';

/**
 * The words in which one language states terms. Lists are separated by commas. Case, accents and spaces play no
 * part, the longest phrase wins, and from six letters on a word also stands for its inflections and is found
 * inside compounds. A full stop marks an abbreviation.
 */
export interface TermWords {
  /** Pieces of words. Only the lines around one are read, so each word that grants something must hold one. */
  cues: string;
  senses: Record<Sense, string>;
  /** Larger numbers are put together from these. */
  numbers: Record<string, number>;
}
