import { brandNamed } from '@/src/shops/brands';
import { nameKey } from '@/src/shops/nameKey';

import { says, type Cell } from '../layout/lines';
import { findPrintedNames } from '../parties/nameSearch';
import type { Parties } from '../parties/parties';
import {
  areAlike,
  hearNames,
  isMarketplace,
  isPartOf,
  nameOneShop,
  type Testimony,
} from '../parties/witnesses';
import type { Sheet } from '../Sheet';
import type { Finding, Purchase } from '../TextReader';
import { squeeze } from '../tokens/letters';
import { signsOf, trustIn, type Survey } from './merchantSigns';

/** The shop is named at the start or the end of a long document. */
const LINES_SEARCHED = { first: 200, last: 50 };
const LONGEST_ADDITION = 12;

interface Shop extends Pick<Purchase, 'marketplace' | 'soldBy'> {
  merchant?: Finding<string>;
}

/** A marketplace's own page names its seller, and a seller's invoice may name the marketplace. */
function saleOf(winner: Testimony, all: readonly Testimony[]): Omit<Shop, 'merchant'> {
  if (!isMarketplace(winner)) {
    return {
      marketplace: all.find(
        (one) => isMarketplace(one) && !nameOneShop(one.letters, winner.letters) && isSaleThrough(one),
      )?.brand!.name,
    };
  }
  const sellers = new Set(all.filter((one) => one.sources.has('soldBy')).map(({ value }) => value));
  const [soldBy] = sellers;
  const isOthers = sellers.size === 1 && !nameOneShop(squeeze(soldBy!), winner.letters);
  return isOthers ? { marketplace: winner.brand!.name, soldBy } : {};
}

/** A shop's invoice also names marketplaces in adverts and as ways to pay. */
const isSaleThrough = ({ sources, name }: Testimony): boolean =>
  sources.has('hallmark') || sources.has('sender') || says(name.cell.line, 'order', 'seller', 'invoice');

/** A name with a short addition will do for the bare one, and a chain's for its branch's. Half a name will not. */
function servesFor(name: string, other: string): boolean {
  const [own, others] = [squeeze(name), squeeze(other)];
  if (isPartOf(others, own)) return own.length - others.length <= LONGEST_ADDITION;
  return areAlike(own, others) || (isPartOf(own, others) && brandNamed(name) !== undefined);
}

/** The shop: never the buyer, a slogan or the payment provider. `knownNames` help to choose, and change no spelling. */
export function findMerchant(
  sheet: Sheet,
  parties: Parties,
  itemCells: readonly Cell[],
  knownNames: readonly string[],
): Shop {
  const { first, last } = LINES_SEARCHED;
  const lines = sheet.lines.filter((_, index, all) => index < first || index >= all.length - last);
  const all = hearNames(
    findPrintedNames(lines, parties, sheet.country),
    [...lines, ...sheet.margins],
    parties.links,
    sheet,
  );
  // Specks above the logo are read as a letter or two.
  const inHead = all.filter(
    ({ sources, name: { text } }) =>
      sources.has('head') && (text.length > 2 || brandNamed(text)?.name === text),
  );
  const survey: Survey = {
    all,
    parties,
    country: sheet.country,
    firstPage: lines[0]!.page,
    isOrder: sheet.references.some(({ kind }) => kind === 'order'),
    headRows: [...new Set(inHead.map(({ name }) => name.cell.line))],
    itemCells: new Set(itemCells),
    knownKeys: new Set(knownNames.map(nameKey)),
    addressText: squeeze(parties.sellers.map(({ value }) => value).join()),
    towns: parties.sellers.flatMap(({ address }) =>
      address.parts.slice(1).map((town) => squeeze(town).replace(/^\d+/, '')),
    ),
  };
  // Under a logo without letters, a chain prints only its branch's town.
  const isOnlyTown = ({ letters, brand, inWebAddress, name }: Testimony): boolean =>
    survey.towns.includes(letters) && !brand && !inWebAddress && !name.hasLegalForm;
  const named = all.filter((testimony) => !isOnlyTown(testimony));
  const verdict = sheet.judge('merchant', {
    candidates: named.map((testimony) => ({
      value: testimony.value,
      cell: testimony.name.cell,
      testimony,
      ...signsOf(testimony, survey),
    })),
    agree: servesFor,
    trustIn: (winner) => trustIn(winner.testimony, winner),
  });
  return verdict ? { merchant: verdict.finding, ...saleOf(verdict.winner.testimony, all) } : {};
}
