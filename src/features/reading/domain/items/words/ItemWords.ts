import type { GoodsKind } from '../../TextReader';

/** What a phrase at the start of a cell makes of it. */
export type Opening =
  | 'listHeading' // stands alone above what was bought
  | 'advertHeading' // stands above what was not
  | 'nameLabel' // is followed by a colon and an item's name
  | 'detail' // labels a property of an item, and so is followed by a colon or a figure
  | 'note' // says something about the item above it
  | 'status' // says something about the items below it
  | 'control' // buttons, links and badges
  | 'priceLabel' // stands beside an item's price in place of its name
  | 'formerPrice'
  | 'charge'; // carriers, duties and small services

/** What a phrase anywhere in a text suggests. */
export type Hint =
  | 'variant' // colours, sizes, units and bindings, which name no item by themselves
  | 'department' // heads a group of items on a till slip
  | 'personal' // only sentences have these
  | 'tableService'
  | 'eatery'
  | 'dish'
  | 'fuel'
  | 'forecourt'
  | GoodsKind;

/** Lists are separated by commas. Case, accents, spaces, digits and punctuation play no part in matching. */
export interface ItemWords {
  openings: Record<Opening, string>;
  hints: Record<Hint, string>;
}
