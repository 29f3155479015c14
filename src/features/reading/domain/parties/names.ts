import { brandNamed, brandWithKey } from '../brands/brands';
import type { Country } from '../countries';
import type { Term } from '../languages/Vocabulary';
import { says, saysIn, within, type Cell, type Line } from '../layout/lines';
import { countLetters, foldInPlace, squeeze } from '../tokens/letters';
import { lettersIn, type Phrase } from '../tokens/phrases';
import { withoutParticles } from '../wording';
import { looksLikeStreet } from './addresses';
import type { Parties } from './parties';
import { isChain } from './recognition';

/** Text that could be the shop's name, and why it was picked up. */
export interface PrintedName {
  text: string;
  cell: Cell;
  phrases: Phrase[];
  source: 'head' | 'legal' | 'introduced' | 'address' | 'mention';
  hasLegalForm: boolean;
}

const HEAD_ROWS = 9;
const LONGEST_NAME = 60;
const MOST_NAMES = 30;
const LOGO_SIZE = 1.3;
/** A dash or comma ends a name only before a figure or in a long line: "Salinen - Apotheke" is one name. */
const CLAUSE_END =
  /[;!|·•©<#]|, (?!Inc|LLC|Ltd)|\.\s(?=[A-Z][a-z]+ [a-z])|\s[-–/]\s(?=.*\d|.{22})|\s\(?\d{4,}|\s\([A-Z]*\d/;
const LETTER_SPACED = /^(?:[A-ZÀ-Þ&] ){3,}[A-ZÀ-Þ]$/;
const FIRM_NAME = /(?:(?:[A-ZÀ-Þ\d(][^\s:;|·•=]*|&|and|und|et) )*[A-ZÀ-Þ\d(&][^\s:;|·•=]* ?$|$/;

/** With a figure or a colon, these make a line a detail of the receipt. Alone they also occur in names: T-Mobile. */
const DETAIL_WORDS: Term[] = [
  'phone',
  'fax',
  'register',
  'weekday',
  'bank',
  'page',
  'service',
  'number',
  'otherNumber',
];
const NEVER_IN_A_NAME: Term[] = ['cardSlip', 'buyer', 'welcome', 'creditNote'];
/** Words of the vocabulary that are at home in a name. */
const NAME_WORDS: Term[] = ['trade', 'firm', 'legalForm', 'country', 'street', 'addressee', 'sender'];

function isLegalForm({ text }: Line, { terms, start, end }: Phrase): boolean {
  if (!terms.includes('legalForm')) return false;
  const printed = text.slice(start, end);
  const standsAlone = !/[A-Z\d-]/.test(text.charAt(start - 1)) && !/[A-Za-z\d-]/.test(text.charAt(end));
  // A few letters are a legal form only in capitals or in their usual spelling.
  return (
    countLetters(printed) > 3 ||
    /^(?:mbH|oHG)$/.test(printed) ||
    (standsAlone && /^(?:[A-Z. ]+|e\.? ?[A-Z]|Co|Ltd|Inc|Pty|plc)$/.test(printed))
  );
}

/** The name that starts at `from` in a cell, up to its legal form or the end of the clause. */
function nameFrom(cell: Cell, from: number, source: PrintedName['source']): PrintedName[] {
  const { line } = cell;
  if (from === cell.start && LETTER_SPACED.test(cell.text)) {
    const text = cell.text.replace(/ /g, '');
    return [
      {
        text,
        cell,
        phrases: cell.phrases.filter(({ start, end }) => end - start > text.length),
        source,
        hasLegalForm: false,
      },
    ];
  }
  const forms = cell.phrases.filter((phrase) => phrase.start >= from && isLegalForm(line, phrase));
  const prefix = forms.find(({ start }) => countLetters(line.text.slice(from, start)) === 0);
  const rest = line.text
    .slice(prefix?.end ?? from, cell.end)
    .replace(/^[^A-Za-zÀ-ÿ\d]*(?:(?:19|20)\d\d )?/, '');
  const start = cell.end - rest.length;
  const end = start + rest.split(CLAUSE_END)[0]!.length;

  // "Popular Book Co. (M) Sdn Bhd" keeps its "Co.", since more of the name follows.
  const suffix = forms.find(
    (form) => form.start > start && form.start <= end && !saysIn(line, form.end, end, 'firm'),
  );
  const text = line.text.slice(start, suffix?.start ?? end).replace(/[^A-Za-zÀ-ÿ\d)+]+$/, '');
  if (countLetters(text) < 2 || text.length > LONGEST_NAME) return [];
  const phrases = within(cell.phrases, start, start + text.length);
  return [
    { text, cell, phrases, source, hasLegalForm: Boolean(prefix ?? suffix) || says({ phrases }, 'firm') },
  ];
}

/** A name that is set over two lines, or whose legal form is. */
function withNextLine(name: PrintedName): PrintedName | undefined {
  const { cell } = name;
  const [below, beside] = cell.line.next?.cells ?? [];
  if (!below || beside || name.hasLegalForm || /\d/.test(below.text) || cell.line.cells.length > 1)
    return undefined;
  const formal = below.phrases.filter((phrase) => says({ phrases: [phrase] }, 'legalForm', 'firm'));
  const isOnlyForm = formal.length > 0 && countLetters(below.text) - lettersIn(formal) < 2;
  if (isOnlyForm && !says(below, 'firm')) return { ...name, hasLegalForm: true };
  const isLogo =
    Math.min(cell.size, below.size) > LOGO_SIZE &&
    !`${cell.text}${below.text}`.includes(' ') &&
    !brandNamed(cell.text);
  const runsOn = isOnlyForm || isLogo || /&$/.test(cell.text) || /^&/.test(below.text);
  return runsOn ? { ...name, text: `${cell.text} ${below.text}`, hasLegalForm: isOnlyForm } : undefined;
}

function namesInHead(lines: readonly Line[]): PrintedName[] {
  const firstPrice = lines.findIndex(
    ({ amounts }, row) => row > 1 && amounts.some(({ blurred }) => !blurred),
  );
  const names: PrintedName[] = [];
  for (let row = 0; row < Math.min(firstPrice < 0 ? lines.length : firstPrice, HEAD_ROWS); row++) {
    for (const name of lines[row]!.cells.flatMap((cell) =>
      isBesidePrice(cell) ? [] : nameFrom(cell, cell.start, 'head'),
    )) {
      const joined = withNextLine(name);
      names.push(joined ?? name);
      if (joined) row++;
    }
  }
  return names;
}

function nameAround(cell: Cell, phrase: Phrase): PrintedName[] {
  const { line } = cell;
  if (phrase.terms.includes('welcome') || (phrase.terms.includes('seller') && phrase.start === cell.start)) {
    if (cell.end - phrase.end > 2) return nameFrom(cell, phrase.end, 'introduced');
    const next = line.cells[line.cells.indexOf(cell) + 1] ?? line.next?.cells[0];
    return next ? nameFrom(next, next.start, 'introduced') : [];
  }
  if (!isLegalForm(line, phrase) && !phrase.terms.includes('firm')) return [];
  // A firm's name is the capitalised words before its legal form.
  const before = line.text.slice(Math.max(cell.start, phrase.start - LONGEST_NAME), phrase.start);
  return nameFrom(cell, phrase.start - FIRM_NAME.exec(before)![0].length, 'legal');
}

/** A chain that is mentioned anywhere, for when the logo could not be read. */
function chainsIn(cell: Cell, country?: Country): PrintedName[] {
  if (cell.text.length > LONGEST_NAME) return [];
  const words = [...cell.text.matchAll(/[A-ZÀ-Þ][A-Za-zÀ-ÿ']{2,}/g)];
  return words.flatMap(({ 0: word, index }, position) => {
    const next = words[position + 1];
    const pair = next?.index === index + word.length + 1 ? [`${word} ${next[0]}`] : [];
    const text = [...pair, word].find((name) =>
      isChain(brandWithKey(foldInPlace(name).replace(/\W/g, '')), country),
    );
    const isCommonWord =
      text === word &&
      (word.length < 4 || within(cell.phrases, cell.start + index, cell.start + index + 1).length > 0);
    return text && !isCommonWord
      ? [{ text, cell, phrases: [], source: 'mention' as const, hasLegalForm: false }]
      : [];
  });
}

function couldBeName(name: PrintedName, { buyerCells, buyerNames, sellers }: Parties): boolean {
  const { text, cell, phrases } = name;
  const key = squeeze(text);
  if (buyerCells.has(cell) || (key.length > 4 && buyerNames.some((buyer) => buyer.startsWith(key))))
    return false;
  if (says(name, ...NEVER_IN_A_NAME) || /@|www|http|\d:\d\d|:\s*\S/i.test(text) || cell.text === `${text}:`)
    return false;
  const isDetail =
    says(name, ...DETAIL_WORDS) &&
    /\d{3}|:|\d$/.test(cell.text) &&
    !says(name, 'trade') &&
    !name.hasLegalForm;
  if (isDetail || (says(name, 'bank', 'register', 'provider') && name.source !== 'head' && cell.line.row > 2))
    return false;
  if (
    key.length -
      lettersIn(phrases.filter((phrase) => says({ phrases: [phrase] }, 'firm', 'legalForm', 'country'))) <
    2
  )
    return false;
  if (name.hasLegalForm) return true;
  if (countLetters(withoutParticles(text)) === 0) return false;

  const isAddress =
    (looksLikeStreet(text, cell) && (cell.line.row > 0 || /\d/.test(text))) ||
    sellers.some(({ address }) => !address.lead && address.cells.includes(cell));
  const formulas = phrases.filter((phrase) => !says({ phrases: [phrase] }, ...NAME_WORDS) && !phrase.number);
  // Netto and Total are shops too, where they head the page.
  const isBrandLogo =
    cell.line.row < 2 && !says(name, 'ticket', 'invoice', 'title') && brandNamed(text) !== undefined;
  const isFormula = lettersIn(formulas) > 0.6 * countLetters(text) && !isBrandLogo;
  return !isAddress && !isFormula && within(cell.line.dates, cell.start, cell.end).length === 0;
}

/** A firm beside a price is the maker of an item, unless the price is its share capital or has a label of its own. */
function isBesidePrice({ line, end }: Cell): boolean {
  return (
    line.amounts.some(({ blurred }) => !blurred) &&
    !says(line, 'aside', 'register') &&
    !saysIn(line, end, line.text.length, 'total', 'grandTotal', 'balance')
  );
}

export function findPrintedNames(lines: readonly Line[], parties: Parties, country?: Country): PrintedName[] {
  const cells = lines.flatMap((line) => line.cells.filter((cell) => !isBesidePrice(cell)));
  return [
    ...namesInHead(lines),
    ...parties.sellers.flatMap(({ nameCell }) =>
      nameCell ? nameFrom(nameCell, nameCell.start, 'address') : [],
    ),
    ...cells.flatMap((cell) => cell.phrases.flatMap((phrase) => nameAround(cell, phrase))),
    ...cells.flatMap((cell) => chainsIn(cell, country)),
  ]
    .filter((name) => couldBeName(name, parties))
    .slice(0, MOST_NAMES);
}
