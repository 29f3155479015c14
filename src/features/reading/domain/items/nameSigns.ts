import type { Signs } from '../judging/model';
import type { Term } from '../languages/Vocabulary';
import { means, says } from '../layout/lines';
import { sum } from '../statistics';
import { countLetters } from '../tokens/letters';
import type { Wording } from './names';
import { hintsIn } from './words';
import type { Hint } from './words/ItemWords';

/** What a wording says of itself, wherever it stands. */
export interface Look {
  /** The letters of its proper words, without codes, colours and sizes. */
  substance: number;
  /** Nothing in it speaks against a name. */
  isName: boolean;
  /** It has a caption, or speaks of a warranty or a delivery. */
  isRemark: boolean;
  /** It is an address, a date, a greeting or a document's number. */
  isLetterhead: boolean;
  isFuel: boolean;
  contra: Signs['contra'];
}

const PROPER_WORD = /(?<![A-Za-zÀ-ÿ\d])(?:[A-Za-zÀ-ÿŒœ]{3,4}(?![A-Za-zÀ-ÿ\d]|-\d{3})|[A-Za-zÀ-ÿŒœ]{5,})/g;
const CAPTION = /^[^:\s\d]+(?: [^:\s]+){0,2} ?:(?!\d)/;
const HOUSE_NUMBER = /^\d{2,5},? \D+$|^\D+ \d{1,3}[a-z]?$/;
const POSTCODE = /(?:^|\W )\d{5} [A-ZÀ-Þ][a-zß-ÿ]+$|, [A-Z]{2},? \d{5}|, [A-Z][a-z]+ \d{5}$/;
/** ">>> PATES" or "21-GROCERY". */
const AISLE = /^(?:>{2,} ?|\d\d-)[A-Z0 &/.-]+$/;
const TIME = /\b[0-2]\d:[0-5]\d\b/;
const FEW_LETTERS = 4;
const FEW_WORDS = 4;
const MUCH_FORMULA = 0.25;
const COURTESIES: Term[] = ['legalForm', 'salutation', 'courtesy', 'buyer', 'title', 'orderDate'];
/** "Table 12" is no part of an order, but a "Table Lamp" is. */
const LABELS: Term[] = ['phone', 'fax', 'register', 'service', 'invoice', 'ticket', 'order'];

function isOfLetterhead({ cell, printed, formula, words }: Wording): boolean {
  const { amounts, page, row } = cell.line;
  if (amounts.length > 0) return formula > MUCH_FORMULA && says(cell, ...COURTESIES);
  // A receipt opens with the shop's name.
  if (page === 0 && row === 0 && words.length <= FEW_WORDS) return true;
  const labelsSomething = cell.phrases.some(
    (phrase) =>
      means(phrase, ...LABELS) &&
      /^\W{0,2}(?:n\S{0,5} ?)?[\d:#]|^\W*$/.test(cell.line.folded.slice(phrase.end)),
  );
  const isAddress = POSTCODE.test(printed) || (says(cell, 'street') && HOUSE_NUMBER.test(printed));
  return isAddress || (formula > MUCH_FORMULA && (labelsSomething || says(cell, ...COURTESIES)));
}

function statesTerms({ cell, formula, words }: Wording): boolean {
  if (formula <= MUCH_FORMULA) return false;
  return (
    says(cell, 'warranty', 'returns') ||
    (says(cell, 'days') && /\d/.test(cell.text)) ||
    (words.length <= FEW_WORDS && says(cell, 'discount', 'shipping'))
  );
}

export function lookOf(wording: Wording): Look {
  const { text, printed, words, cell, formula, isLabelled } = wording;
  const hints = hintsIn(words);
  const wordsOf = (hint: Hint): number =>
    sum(hints.map(({ senses, length }) => (senses.includes(hint) ? length : 0)));
  const letters = (text.match(PROPER_WORD) ?? []).join('').length;
  const length = words.filter((word) => word.length > 1).length;
  // Among the figures of a row, three capitals are a unit or a tax code.
  const isCode =
    letters === 0 ||
    (cell.line.cells.length > 2 && /^[A-Z]{3}$/.test(text)) ||
    (!text.includes(' ') && /\d.*\d|-.+-\d/.test(text));
  const contra = {
    variant: wordsOf('variant') >= length || (length <= FEW_WORDS && text.includes(' / ')),
    department:
      (wordsOf('department') >= length || AISLE.test(cell.line.text)) && cell.line.amounts.length === 0,
    mostlyFigures: countLetters(text) * 2 < text.replace(/\W/g, '').length,
    short: text.length < FEW_LETTERS,
    formula,
    sentence:
      Math.min(wordsOf('personal'), 2) + Number(words.length >= FEW_WORDS && /[a-z]{3}[.!?]$/.test(text)),
    caption: !isLabelled && CAPTION.test(printed),
    dated: TIME.test(text) || cell.line.dates.some(({ start }) => start >= cell.start && start < cell.end),
    letterhead: isOfLetterhead(wording),
    terms: statesTerms(wording),
  };
  const { variant, department, sentence, caption, dated, letterhead, terms } = contra;
  const substance = variant || isCode ? 0 : letters * (1 - formula);
  return {
    substance,
    isName: substance > 0 && !(letterhead || caption || dated || sentence || terms || department),
    isRemark: terms || (caption && !letterhead),
    isLetterhead: letterhead || dated,
    isFuel: wordsOf('fuel') > 0 && wordsOf('dish') === 0 && words.length - wordsOf('fuel') < 2,
    contra,
  };
}
