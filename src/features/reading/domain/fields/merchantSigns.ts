import { countOddRuns } from '@/src/shops/brands';
import { nameKey } from '@/src/shops/nameKey';

import type { Country } from '../countrySigns';
import { legibilityOf } from '../judging/legibility';
import type { Signs } from '../judging/model';
import { means, says, stacked, type Cell, type Line } from '../layout/lines';
import { looksLikeStreet } from '../parties/addresses';
import type { PrintedName } from '../parties/names';
import type { Parties } from '../parties/parties';
import { tradesIn } from '../parties/recognition';
import { areAlike, countAgreeingPlaces, isMarketplace, isPartOf, type Testimony } from '../parties/witnesses';
import { foldInPlace, squeeze } from '../tokens/letters';
import { lettersIn } from '../tokens/phrases';
import { isParticle } from '../wording';

/** The page as a whole, against which each name is seen. */
export interface Survey {
  all: readonly Testimony[];
  parties: Parties;
  country?: Country;
  firstPage: number;
  isOrder: boolean;
  /** The lines in the page's head that hold a name. */
  headRows: Line[];
  itemCells: ReadonlySet<Cell>;
  /** The keys of the saved merchants, and of the seller that embedded invoice data names. */
  knownKeys: ReadonlySet<string>;
  /** Squeezed. */
  towns: string[];
  addressText: string;
}

/** Each row of names in the head of the page counts this much of the one above it. */
const FALL_PER_ROW = 0.6;
const USUAL_SIZE = 1.1;
const MOST_WITNESSES = 3;

const isOnlyTrade = (name: PrintedName): boolean =>
  says(name, 'trade') && squeeze(name.text).length - lettersIn(name.phrases) < 2;
const isConfirmed = ({ brand, spellsDomain, mentions, name }: Testimony): boolean =>
  brand !== undefined || spellsDomain || (mentions > 0 && !name.isJoined);

/** A name may begin with an article: "Les Vins du Port". */
function isSentence({ text }: PrintedName): boolean {
  const words = foldInPlace(text).split(' ');
  return words.slice(1).filter(isParticle).length > 1 || words.length > 6;
}

function placeSigns(
  { name, sources }: Testimony,
  { all, parties, headRows, firstPage, itemCells, isOrder }: Survey,
): Signs {
  const { cell } = name;
  const rank = sources.has('head') ? headRows.indexOf(cell.line) : -1;
  const below = stacked(cell, 'next');
  const firstAddress = parties.sellers[0]?.address.cells[0]?.line;
  return {
    pro: {
      topOfPage: rank < 0 ? 0 : FALL_PER_ROW ** rank,
      largeType: rank < 0 ? 0 : Math.min(Math.max(cell.size - USUAL_SIZE, 0) * 1.5, 1),
      inSellersBlock: parties.sellers.some(({ cells }) => cells.includes(cell)),
      namesSellersBlock: parties.sellers[0]?.nameCell === cell,
      introduced: sources.has('introduced'),
      soldBy: sources.has('soldBy'),
      sendsTheMail: sources.has('sender'),
      signsTheMail: sources.has('signature'),
      legalForm: name.hasLegalForm,
      joinedAtOneSize:
        name.isJoined === true &&
        Math.abs(cell.size - below!.size) < 0.25 * cell.size &&
        cell.size > USUAL_SIZE,
      joinedWithTrade: name.isJoined === true && says(name, 'trade') && name.text.split(' ').length < 4,
      isDomain: sources.has('domain'),
      hallmark: sources.has('hallmark'),
    },
    contra: {
      laterPage: cell.line.page > firstPage,
      underTheAddress:
        rank >= 0 && !parties.inLetter && firstAddress !== undefined && firstAddress.y < cell.y,
      onlyMentioned: sources.size === 1 && sources.has('mention'),
      joined: name.isJoined ?? false,
      headsAnOrderWithoutLetterhead:
        rank >= 0 && (parties.sender !== undefined || (isOrder && !firstAddress)),
      sellerOnMarketplace: sources.has('soldBy') && !firstAddress && all.some(isMarketplace),
      inItemRow: itemCells.has(cell),
      besideOtherCells: rank >= 0 && cell.line.cells.length > 2,
      privateSender: sources.has('sender') && parties.links.some((link) => link.cell === cell && !link.key),
    },
  };
}

function supportSigns(testimony: Testimony, { all, country, knownKeys }: Survey): Signs {
  const { name, value, letters, brand, inWebAddress, spellsDomain, mentions } = testimony;
  const others = all.filter((other) => other !== testimony);
  const wholes = others.filter((other) => isPartOf(letters, other.letters) && other.name.source !== 'domain');
  // A trade turns up again whatever the shop is called.
  const isTelling = !isOnlyTrade(name);
  return {
    pro: {
      agreeingPlaces: isTelling ? Math.min(countAgreeingPlaces(testimony, all), MOST_WITNESSES) : 0,
      inWebAddress: inWebAddress && isTelling,
      spellsDomain,
      repeated: mentions > 0 && name.source !== 'domain' && isTelling,
      // A shop that the user knows is as telling as a brand.
      known: brand !== undefined || knownKeys.has(nameKey(value)),
      tradeWord: says(name, 'trade') && !isOnlyTrade(name),
    },
    contra: {
      foreignBrand: brand !== undefined && !tradesIn(brand, country),
      pieceOfConfirmedName: wholes.some(isConfirmed),
      pieceOfOtherName: !brand && wholes.some(({ name: whole }) => !whole.isJoined && !isSentence(whole)),
      addsToConfirmedName:
        !brand &&
        others.some(
          (other) =>
            isPartOf(other.letters, letters) && (other.brand ?? other.inWebAddress) && !name.hasLegalForm,
        ),
      misreadOfConfirmedName:
        !isConfirmed(testimony) &&
        others.some(
          (other) => other.letters !== letters && isConfirmed(other) && areAlike(other.letters, letters),
        ),
    },
  };
}

/** Whether a name that nobody knows reads like one. */
function wordingSigns({ name, letters, brand }: Testimony, { towns, addressText }: Survey): Signs['contra'] {
  if (brand || name.source === 'domain') return {};
  const { text, cell } = name;
  const words = foldInPlace(text).split(' ');
  return {
    headingWord: says(name, 'title'),
    town: towns.some((town) => areAlike(town, letters)),
    inTheAddress: !name.hasLegalForm && letters.length > 4 && addressText.includes(letters),
    chatter: says(name, 'courtesy', 'service', 'provider', 'bank', 'weekday'),
    advert: says(name, 'advert') || cell.text.includes('!'),
    button:
      2 * lettersIn(name.phrases.filter((phrase) => means(phrase, 'button', 'mailbox'))) > letters.length,
    sentence: isSentence(name),
    cutFromSentence:
      name.source === 'head' &&
      /^\W*[a-z]+ [a-z]+ /.test(cell.text.slice(cell.text.indexOf(text) + text.length)),
    slogan: words.length > 2 && words.slice(1).some((word) => word.length > 3 && text.includes(` ${word}`)),
    paperwork:
      !name.hasLegalForm &&
      says(name, 'invoice', 'ticket', 'order', 'issueDate', 'number', 'tax', 'description', 'date'),
    streetLike:
      !name.hasLegalForm &&
      (says(name, 'street') || /^\d+ | \d+$/.test(text) || looksLikeStreet(cell.text, cell)),
    strayDigits: letters.replace(/\D/g, '').length > letters.length / 3 || /^\d+-|_|\d[A-Z]+\d/.test(text),
    fragment: letters.length < 4,
    onlyTrade: isOnlyTrade(name),
    startsSmall: /^[a-z]/.test(text),
    oddCharacters: /[^\wÀ-ÿŒœ &'.,+()/-]|[a-z][A-Z]+[a-z]*[A-Z]/.test(text),
    faint: legibilityOf(cell).faint!,
  };
}

export function signsOf(testimony: Testimony, survey: Survey): Signs {
  const [place, support] = [placeSigns(testimony, survey), supportSigns(testimony, survey)];
  return {
    pro: { ...place.pro, ...support.pro },
    contra: { ...place.contra, ...support.contra, ...wordingSigns(testimony, survey) },
  };
}

export function trustIn(testimony: Testimony, { pro, contra }: Signs): Signs {
  const { name, brand, value } = testimony;
  const isUnconfirmed = !isConfirmed(testimony);
  const words = foldInPlace(value).match(/[a-z]{3,}/g) ?? [];
  return {
    pro: {
      legalForm: name.hasLegalForm,
      tradeWord: pro.tradeWord!,
      namesSellersBlock: pro.namesSellersBlock!,
    },
    contra: {
      ...(isUnconfirmed && legibilityOf(name.cell)),
      oddLetters:
        isUnconfirmed && name.cell.line.source === 'ocr'
          ? Math.min(
              words.reduce((odd, word) => odd + countOddRuns(word), 0),
              2,
            )
          : 0,
      onlyADomain: !brand && Boolean(pro.isDomain),
      onlyMentioned: contra.onlyMentioned!,
      amongTheGoods: Boolean(contra.inItemRow || contra.underTheAddress),
      joined: contra.joined!,
      pieceOfOtherName: Boolean(contra.pieceOfOtherName || contra.pieceOfConfirmedName),
      oddWording: Boolean(
        contra.headingWord ||
        contra.cutFromSentence ||
        contra.inTheAddress ||
        contra.town ||
        contra.slogan ||
        contra.sentence ||
        contra.paperwork ||
        contra.streetLike ||
        contra.chatter ||
        contra.oddCharacters ||
        contra.fragment ||
        contra.onlyTrade ||
        contra.strayDigits ||
        contra.button,
      ),
    },
  };
}
