import { brandNamed, brandWithKey } from '@/src/shops/brands';
import type { Country } from '../countries';
import type { Term } from '../languages/Vocabulary';
import { means, says, saysIn, within, type Cell, type Line } from '../layout/lines';
import { countLetters, foldInPlace, matchesIn, squeeze } from '../tokens/letters';
import { lettersIn, type Phrase } from '../tokens/phrases';
import { withoutParticles } from '../wording';
import { looksLikeStreet } from './addresses';
import { isLegalForm, LONGEST_NAME, nameFrom, withNextLine, type PrintedName } from './names';
import type { Parties } from './parties';
import { isChain } from './recognition';

const HEAD_ROWS = 9;
const MOST_NAMES = 30;
/** A text with more than this share of the vocabulary's words is a formula of receipts, not a name. */
const FORMULA_SHARE = 0.6;
const WORD_AND_NEXT = /[A-ZÀ-Þ][A-Za-zÀ-ÿ']{2,}(?=( [A-Z][A-Za-z']+)?)/g;
const CAPITALISED_WORDS = /(?:(?:[A-ZÀ-Þ\d(][^\s:;|·•=]*|&|and|und|et) )*[A-ZÀ-Þ\d(&][^\s:;|·•=]* ?$|$/;

/** With a figure or a colon these make a line a detail of the receipt. Alone they occur in names: T-Mobile. */
const DETAIL_WORDS: Term[] = ['phone', 'fax', 'register', 'weekday', 'bank', 'page', 'service', 'number'];
const NAME_WORDS: Term[] = ['trade', 'firm', 'legalForm', 'country', 'street', 'addressee', 'sender'];

const hasPrice = ({ amounts }: Line): boolean => amounts.some(({ blurred }) => !blurred);

/** A firm beside a price is an item's maker, unless the price is its capital or has a label of its own. */
function isBesidePrice({ line, end }: Cell): boolean {
  const hasOwnLabel = saysIn(line, end, line.text.length, 'total', 'grandTotal', 'balance');
  return hasPrice(line) && !hasOwnLabel && !says(line, 'aside', 'register');
}

function namesInHead(lines: readonly Line[]): PrintedName[] {
  const names: PrintedName[] = [];
  for (let row = 0; row < HEAD_ROWS; row++) {
    const line = lines[row];
    if (!line || (row > 1 && hasPrice(line))) break;
    const cells = line.cells.filter((cell) => !isBesidePrice(cell));
    for (const name of cells.flatMap((cell) => nameFrom(cell, cell.start, 'head'))) {
      const joined = withNextLine(name);
      names.push(joined ?? name);
      if (joined) row++;
    }
  }
  return names;
}

/** After "Welcome to" or "Sold by". */
function nameIntroducedBy(phrase: Phrase, cell: Cell): PrintedName[] {
  if (!means(phrase, 'welcome') && !(means(phrase, 'seller') && phrase.start === cell.start)) return [];
  if (cell.end - phrase.end > 2) return nameFrom(cell, phrase.end, 'introduced');
  const { line } = cell;
  const next = line.cells[line.cells.indexOf(cell) + 1] ?? line.next?.cells[0];
  return next ? nameFrom(next, next.start, 'introduced') : [];
}

/** The capitalised words before "GmbH" or "Ltd". */
function firmEndingIn(phrase: Phrase, cell: Cell): PrintedName[] {
  if (!isLegalForm(cell.line, phrase) && !means(phrase, 'firm')) return [];
  const before = cell.line.text.slice(Math.max(cell.start, phrase.start - LONGEST_NAME), phrase.start);
  return nameFrom(cell, phrase.start - CAPITALISED_WORDS.exec(before)![0].length, 'legal');
}

/** A chain that is mentioned anywhere, for when the logo could not be read. */
function chainsIn(cell: Cell, country?: Country): PrintedName[] {
  if (cell.text.length > LONGEST_NAME) return [];
  const namesChain = (text: string): boolean =>
    isChain(brandWithKey(foldInPlace(text).replace(/\W/g, '')), country);
  const words = matchesIn(cell.text, WORD_AND_NEXT);
  return words.flatMap(({ 0: word, 1: next, index }): PrintedName[] => {
    const isCommon = word.length < 4 || cell.phrases.some(({ start }) => start === cell.start + index);
    const text = [next && word + next, !isCommon && word].find((name) => name && namesChain(name));
    return text ? [{ text, cell, phrases: [], source: 'mention', hasLegalForm: false }] : [];
  });
}

function isBuyers({ text, cell }: PrintedName, { buyerCells, buyerNames }: Parties): boolean {
  const key = squeeze(text);
  return buyerCells.has(cell) || (key.length > 4 && buyerNames.some((buyer) => buyer.startsWith(key)));
}

function isDetail(name: PrintedName): boolean {
  const { text, cell, source, hasLegalForm } = name;
  if (says(name, 'cardSlip', 'buyer', 'welcome', 'creditNote')) return true;
  if (/@|www|http|\d:\d\d|:\s*\S/i.test(text) || cell.text === `${text}:`) return true;
  // The bank and the till's maker are firms too.
  if (says(name, 'bank', 'register', 'provider') && source !== 'head' && cell.line.row > 2) return true;
  if (hasLegalForm) return false;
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
  const common = phrases.filter((phrase) => !means(phrase, ...NAME_WORDS) && !phrase.number);
  return !name.hasLegalForm && !isBrandLogo && lettersIn(common) > FORMULA_SHARE * countLetters(text);
}

function isAddress({ text, cell, hasLegalForm }: PrintedName, { sellers }: Parties): boolean {
  const isStreet = looksLikeStreet(text, cell) && (cell.line.row > 0 || /\d/.test(text));
  return (
    !hasLegalForm &&
    (isStreet || sellers.some(({ address }) => !address.lead && address.cells.includes(cell)))
  );
}

export function findPrintedNames(lines: readonly Line[], parties: Parties, country?: Country): PrintedName[] {
  const cells = lines.flatMap((line) => line.cells.filter((cell) => !isBesidePrice(cell)));
  const blockHeads = parties.sellers.flatMap(({ nameCell }) => nameCell ?? []);
  return [
    ...namesInHead(lines),
    ...blockHeads.flatMap((cell) => nameFrom(cell, cell.start, 'address')),
    ...cells.flatMap((cell) => cell.phrases.flatMap((phrase) => nameIntroducedBy(phrase, cell))),
    ...cells.flatMap((cell) => cell.phrases.flatMap((phrase) => firmEndingIn(phrase, cell))),
    ...cells.flatMap((cell) => chainsIn(cell, country)),
  ]
    .filter(
      (name) => !isDetail(name) && !isFormula(name) && !isAddress(name, parties) && !isBuyers(name, parties),
    )
    .slice(0, MOST_NAMES);
}
