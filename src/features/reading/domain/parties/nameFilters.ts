import { brandNamed } from '@/src/shops/brands';

import type { Term } from '../languages/Vocabulary';
import { means, says, within } from '../layout/lines';
import { countLetters, squeeze } from '../tokens/letters';
import { lettersIn } from '../tokens/phrases';
import { withoutParticles } from '../wording';
import { looksLikeStreet } from './addresses';
import type { PrintedName } from './names';
import type { Parties } from './parties';

/** A text with more than this share of the vocabulary's words is a formula of receipts, not a name. */
const FORMULA_SHARE = 0.6;
/** With a figure or a colon these make a line a detail of the receipt. Alone they occur in names: T-Mobile. */
const DETAIL_WORDS: Term[] = ['phone', 'fax', 'register', 'weekday', 'bank', 'page', 'service', 'number'];
const NAME_WORDS: Term[] = [
  'trade',
  'firm',
  'legalForm',
  'country',
  'street',
  'addressee',
  'sender',
  'advert',
  'team',
];

function isBuyers({ text, cell }: PrintedName, { buyerCells, buyerNames }: Parties): boolean {
  const key = squeeze(text);
  return buyerCells.has(cell) || (key.length > 4 && buyerNames.some((buyer) => buyer.startsWith(key)));
}

function isDetail(name: PrintedName): boolean {
  const { text, cell, source, hasLegalForm } = name;
  if (says(name, 'cardSlip', 'buyer', 'welcome', 'creditNote')) return true;
  if (/@|ww\.|http|\d:\d\d|: \S|:\d/i.test(text) || cell.text === `${text}:`) return true;
  // The bank and the till's maker are firms too.
  if (says(name, 'bank', 'register', 'provider') && source !== 'head' && cell.line.row > 2) return true;
  if (hasLegalForm || source === 'spelledDomain' || source === 'signature') return false;
  const hasFigure = /\d{3}|:|\d$/.test(cell.text);
  const isDated = within(cell.line.dates, cell.start, cell.end).length > 0;
  return isDated || (hasFigure && says(name, ...DETAIL_WORDS, 'otherNumber') && !says(name, 'trade'));
}

function isFormula(name: PrintedName): boolean {
  const { text, cell, phrases } = name;
  const formal = phrases.filter((phrase) => means(phrase, 'firm', 'legalForm', 'country'));
  if (squeeze(withoutParticles(text)).length - lettersIn(formal) < 2) return !brandNamed(text);
  // Netto and Total are shops too, where they head the page.
  const isBrandLogo = cell.line.row < 2 && !says(name, 'ticket', 'invoice', 'title') && brandNamed(text);
  const common = phrases.filter((phrase) => !means(phrase, ...NAME_WORDS));
  return !name.hasLegalForm && !isBrandLogo && lettersIn(common) > FORMULA_SHARE * countLetters(text);
}

function isAddress({ text, cell, hasLegalForm, source }: PrintedName, { sellers }: Parties): boolean {
  const isStreet =
    cell.text.includes(text) && looksLikeStreet(text, cell) && (cell.line.row > 0 || /\d/.test(text));
  return (
    !hasLegalForm &&
    ['head', 'address', 'mention'].includes(source) &&
    (isStreet || sellers.some(({ address }) => !address.lead && address.cells.includes(cell)))
  );
}

/** Whether a text could name the shop at all. How likely it does is the ballot's matter. */
export function mayNameShop(name: PrintedName, parties: Parties): boolean {
  if (isBuyers(name, parties)) return false;
  return name.source === 'sender' || !(isDetail(name) || isFormula(name) || isAddress(name, parties));
}
