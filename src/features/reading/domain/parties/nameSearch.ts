import { brandWithKey } from '@/src/shops/brands';
import { chainWithHallmark } from '@/src/shops/hallmarks';

import type { Country } from '../countrySigns';
import { cellAt, means, says, saysIn, type Cell, type Line } from '../layout/lines';
import { isHeaderLine, type Mailbox } from '../layout/mailHeaders';
import { foldInPlace, matchesIn } from '../tokens/letters';
import type { Phrase } from '../tokens/phrases';
import { captionOf } from './captions';
import type { Link } from './links';
import { mayNameShop } from './nameFilters';
import { isLegalForm, LONGEST_NAME, nameFrom, withNextLine, type PrintedName, type Source } from './names';
import type { Parties } from './parties';
import { isChain } from './recognition';

const HEAD_ROWS = 9;
const MOST_NAMES = 40;
const MOST_DOMAINS = 4;
const LONGEST_MENTIONING = 90;
const WORD_AND_NEXT = /[A-ZÀ-Þ][A-Za-zÀ-ÿ']{2,}(?=( [A-Z][A-Za-z']+)?)/g;
const CAPITALISED_WORDS = /(?:(?:[A-ZÀ-Þ\d(][^\s:;|·•=]*|&|and|und|et) )*[A-ZÀ-Þ\d(&][^\s:;|·•=]* ?$|$/;

const COPYRIGHT = /(?:©|\(c\)|copyright)[\s©]*(?:\d{4}(?: ?[-–] ?\d{4})?,? *)?/;
/** What a shop adds to its name as a sender. */
const SENDERS_ROLE = ['team', 'service', 'order', 'title', 'invoice'] as const;

const plainName = (text: string, cell: Cell, source: Source): PrintedName => ({
  text,
  cell,
  phrases: [],
  source,
  hasLegalForm: false,
});

const hasPrice = ({ amounts }: Line): boolean => amounts.some(({ blurred }) => !blurred);

/** A firm beside a price is an item's maker, unless the price is its capital or has a label of its own. */
function isBesidePrice({ line, end }: Cell): boolean {
  const hasOwnLabel = saysIn(line, end, line.text.length, 'total', 'grandTotal', 'balance');
  return hasPrice(line) && !hasOwnLabel && !says(line, 'aside', 'register');
}

function namesInHead(lines: readonly Line[]): PrintedName[] {
  const head = lines
    .slice(0, 2 * HEAD_ROWS)
    .filter((line) => !isHeaderLine(line))
    .slice(0, HEAD_ROWS);
  const end = head.findIndex(
    (line, row) =>
      (row > 1 && hasPrice(line)) || (says(line, 'description') && says(line, 'price', 'quantity')),
  );
  return head
    .slice(0, end < 0 ? undefined : end)
    .flatMap(({ cells }) => cells.filter((cell) => !isBesidePrice(cell)))
    .flatMap((cell) => nameFrom(cell, cell.start, 'head'))
    .flatMap(withNextLine);
}

/** After "Welcome to" or "Sold by". */
function nameIntroducedBy(phrase: Phrase, cell: Cell): PrintedName[] {
  const isCaption =
    means(phrase, 'seller', 'sender') && phrase.start === cell.start && captionOf(cell) === 'seller';
  const isSoldBy = isCaption || (means(phrase, 'seller') && phrase.start === cell.start);
  if (!means(phrase, 'welcome') && !isSoldBy) return [];
  const source = isSoldBy ? 'soldBy' : 'introduced';
  if (cell.end - phrase.end > 2) return nameFrom(cell, phrase.end, source);
  const { line } = cell;
  const next = line.cells[line.cells.indexOf(cell) + 1] ?? line.next?.cells[0];
  return next ? nameFrom(next, next.start, source) : [];
}

function capitalisedBefore(phrase: Phrase, cell: Cell): string {
  const before = cell.line.text.slice(Math.max(cell.start, phrase.start - LONGEST_NAME), phrase.start);
  return CAPITALISED_WORDS.exec(before)![0];
}

/** The capitalised words before "GmbH" or "Ltd". */
function firmEndingIn(phrase: Phrase, cell: Cell): PrintedName[] {
  if (!isLegalForm(cell.line, phrase) && !means(phrase, 'firm')) return [];
  return nameFrom(cell, phrase.start - capitalisedBefore(phrase, cell).length, 'legal');
}

/** "Ihr Klangladen-Team", "The Juniper team" and "L'équipe Valcourt". */
function signedWith(phrase: Phrase, cell: Cell): PrintedName[] {
  if (!means(phrase, 'team')) return [];
  if (phrase.start === cell.start)
    return nameFrom(
      cell,
      phrase.end + (/^ (?:de|du|von) /.exec(cell.line.folded.slice(phrase.end))?.[0].length ?? 0),
      'signature',
    );
  const name = capitalisedBefore(phrase, cell).replace(/^(?:ihr|dein|euer|das|the|your) |[- ]+$/gi, '');
  return name.length > 2 ? [plainName(name, cell, 'signature')] : [];
}

function copyrightHolder(cell: Cell): PrintedName[] {
  const notice = COPYRIGHT.exec(cell.text.toLowerCase());
  return notice ? nameFrom(cell, cell.start + notice.index + notice[0].length, 'signature') : [];
}

function namesOfSender({ cell, start, end }: Mailbox): PrintedName[] {
  const role = cell.phrases.find(
    (phrase) => phrase.start > start && phrase.start < end && means(phrase, ...SENDERS_ROLE),
  );
  return nameFrom({ ...cell, end: role?.start ?? end }, start, 'sender').map((name) => ({ ...name, cell }));
}

/** A chain that is mentioned anywhere, for when the logo could not be read. */
function chainsIn(cell: Cell, country?: Country): PrintedName[] {
  if (cell.text.length > LONGEST_MENTIONING) return [];
  const namesChain = (text: string): boolean =>
    isChain(brandWithKey(foldInPlace(text).replace(/\W/g, '')), country);
  return matchesIn(cell.text, WORD_AND_NEXT).flatMap(({ 0: word, 1: next, index }) => {
    const isCommon = word.length < 4 || cell.phrases.some(({ start }) => start === cell.start + index);
    const text = [next && word + next, !isCommon && word].find((name) => name && namesChain(name));
    return text ? [plainName(text, cell, 'mention')] : [];
  });
}

/** "Fred Meyer" beside fredmeyer.com: the page's own words give the domain its spaces and capitals. */
function spellingOf({ key }: Link, lines: readonly Line[]): PrintedName[] {
  const words = new RegExp(String.raw`(?<![\w.@/-])${key.split('').join("[ '&:-]{0,3}")}(?![\w@]|\.\w)`);
  const line = key.length > 2 ? lines.find(({ folded }) => words.test(folded)) : undefined;
  const match = line && words.exec(line.folded);
  if (!match) return [];
  return [
    plainName(
      line.text.slice(match.index, match.index + match[0].length),
      cellAt(line, match.index),
      'spelledDomain',
    ),
  ];
}

function hallmarkIn(lines: readonly Line[]): PrintedName[] {
  const chain = chainWithHallmark(lines.map(({ folded }) => folded).join('\n'));
  const line = chain && lines.find(({ folded }) => chainWithHallmark(folded));
  return line ? [plainName(chain, line.cells[0]!, 'hallmark')] : [];
}

export function findPrintedNames(lines: readonly Line[], parties: Parties, country?: Country): PrintedName[] {
  const cells = lines.flatMap((line) => line.cells.filter((cell) => !isBesidePrice(cell)));
  const blockHeads = parties.sellers.flatMap(({ nameCell }) => nameCell ?? []);
  const shopLinks = parties.links
    .filter(({ key, shop }, index, all) => shop && all.findIndex((link) => link.key === key) === index)
    .slice(0, MOST_DOMAINS);
  const byPhrase = [nameIntroducedBy, firmEndingIn, signedWith].flatMap((find) =>
    cells.flatMap((cell) =>
      cell.line === parties.sender?.cell.line ? [] : cell.phrases.flatMap((phrase) => find(phrase, cell)),
    ),
  );
  const printed = [
    ...(parties.sender ? namesOfSender(parties.sender) : []),
    ...namesInHead(lines),
    ...blockHeads.flatMap((cell) => nameFrom(cell, cell.start, 'address')),
    ...shopLinks.flatMap((link) => spellingOf(link, lines)),
    ...byPhrase,
    ...cells.flatMap(copyrightHolder),
    ...cells.flatMap((cell) => chainsIn(cell, country)),
  ];
  return [
    ...printed.filter((name) => mayNameShop(name, parties)).slice(0, MOST_NAMES),
    ...shopLinks.map(({ shop, cell }) => plainName(shop!, cell, 'domain')),
    ...hallmarkIn(lines),
  ];
}
