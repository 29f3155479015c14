import { brandStarting } from '@/src/shops/brands';
import { fold } from '@/src/utils/folding';

import { says } from '../layout/lines';
import type { Sheet } from '../Sheet';
import { grouped, highest, sum } from '../statistics';
import type { GoodsKind, Purchase } from '../TextReader';
import type { Goods, PrintedItem } from './readGoods';
import { hintsIn, hintsInName, wordsIn } from './words';
import type { Hint } from './words/ItemWords';

/** By the brand list's kinds of shop. */
const SHOPS: Record<GoodsKind, string[]> = {
  electronics: [
    'electronics',
    'computer',
    'hifi',
    'camera',
    'mobile_phone',
    'mobile_phone_accessories',
    'video_games',
  ],
  household: ['houseware', 'appliance', 'vacuum_cleaner', 'household_linen'],
  furniture: [
    'furniture',
    'bed',
    'kitchen',
    'interior_decoration',
    'carpet',
    'lighting',
    'bathroom_furnishing',
  ],
  clothing: ['clothes', 'shoes', 'fashion_accessories', 'bag', 'leather', 'jewelry', 'watches'],
  tools: ['doityourself', 'hardware', 'trade', 'power_tools', 'garden_centre', 'paint'],
  leisure: [
    'sports',
    'outdoor',
    'bicycle',
    'toys',
    'games',
    'books',
    'music',
    'musical_instrument',
    'fishing',
  ],
};
const GOODS_KINDS = Object.keys(SHOPS) as GoodsKind[];
const EATERIES = ['restaurant', 'fast_food', 'cafe', 'pub', 'bar', 'ice_cream', 'bakery', 'pastry'];
const GROCERS = ['supermarket', 'convenience', 'beverages', 'alcohol', 'chemist', 'wholesale'];
/** The dearest items tell what a receipt is about. */
const MOST_ITEMS = 12;
/** A till prints its tables and pumps near the top or the end, and no meal's bill is longer. */
const MOST_LINES = 120;
const PROSE = 60;
/** French bills state the trade's code, which for restaurants and bars begins with 56. */
const CATERING_CODE = /(?:af|ape)\W{0,4}56\.?[123]0/;
const LITRES = /\d[.,]\d\d+ ?(?:l|liter|litres?|ltr|gal)\b|\/ ?(?:[l1]|liter|litre|gal)\b/;

interface Clues {
  /** The brand list's word for the merchant's trade. */
  shop?: string;
  inMerchant: Hint[];
  /** One for each different phrase on the short lines that name no item. */
  onPage: Hint[];
  hasCateringCode: boolean;
  /** Of each item, the dearest first. */
  inItems: Hint[][];
}

const kindAmong = (hints: readonly Hint[]): GoodsKind | undefined =>
  hints.find((hint): hint is GoodsKind => hint in SHOPS);

function cluesOf(
  { lines }: Sheet,
  dearest: readonly PrintedItem[],
  items: readonly PrintedItem[],
  merchant = '',
): Clues {
  const itemLines = new Set(items.map(({ cell }) => cell.line));
  const others = lines
    .slice(0, MOST_LINES)
    .filter((line) => !itemLines.has(line) && line.text.length < PROSE);
  const phrases = new Map(
    others.flatMap(({ folded }) => hintsIn(wordsIn(folded)).map(({ key, senses }) => [key, senses])),
  );
  return {
    shop: brandStarting(merchant)?.brand.kind,
    inMerchant: hintsInName(wordsIn(fold(merchant))).flat(),
    onPage: [...phrases.values()].flat(),
    hasCateringCode: lines.slice(0, MOST_LINES).some(({ folded }) => CATERING_CODE.test(folded)),
    inItems: dearest.map(({ name }) => hintsInName(wordsIn(fold(name))).flat()),
  };
}

/** How many independent witnesses speak of a meal. */
function witnessesOfMeal({ shop = '', inMerchant, onPage, inItems, hasCateringCode }: Clues): number {
  if (GROCERS.includes(shop)) return 0;
  const dishes = inItems.filter((hints) => hints.includes('dish')).length;
  const service = onPage.filter((hint) => hint === 'tableService').length;
  const witnesses = [
    EATERIES.includes(shop) || hasCateringCode,
    inMerchant.includes('eatery') || EATERIES.includes(shop),
    onPage.includes('eatery'),
    service > 0,
    service > 1,
    dishes > 0,
    dishes > 1 && 2 * dishes >= inItems.length,
  ];
  return witnesses.filter(Boolean).length;
}

function isFuel({ lines }: Sheet, { shop, onPage, inItems }: Clues): boolean {
  const isAtPump = shop === 'fuel' || onPage.includes('forecourt');
  const hasLitres = lines.slice(0, MOST_LINES).some(({ folded }) => LITRES.test(folded));
  const namesFuel = inItems.some((hints) => hints.includes('fuel')) || (hasLitres && onPage.includes('fuel'));
  return namesFuel && isAtPump;
}

/** What the product is, else what most of the money went on in a shop of no known kind, else what the shop sells. */
function goodsKindOf({ shop = '', inItems }: Clues, dearest: readonly PrintedItem[]): GoodsKind | undefined {
  const ofShop = GOODS_KINDS.find((kind) => SHOPS[kind].includes(shop));
  const spent = [...grouped(dearest.keys(), (index) => kindAmong(inItems[index]!))];
  const [mostSpentOn] =
    highest(spent, ([, indexes]) => sum(indexes.map((index) => dearest[index]!.amount ?? 0))) ?? [];
  return kindAmong(inItems[0] ?? []) ?? ofShop ?? mostSpentOn;
}

/** Whether the purchase is a meal or fuel, and else what kind of goods. In doubt it is no consumable. */
export function natureOf(
  sheet: Sheet,
  { items }: Goods,
  merchant?: string,
): Pick<Purchase, 'consumable' | 'goods'> {
  const dearest = [...items].sort((a, b) => (b.amount ?? 0) - (a.amount ?? 0)).slice(0, MOST_ITEMS);
  const clues = cluesOf(sheet, dearest, items, merchant);
  const goods = goodsKindOf(clues, dearest);
  const isGuaranteed =
    items.some(({ serial }) => serial) || sheet.lines.some((line) => says(line, 'warranty'));
  const isShipped = sheet.entries.some(({ role }) => role === 'shipping');
  const doubts = [goods !== undefined, isShipped].filter(Boolean).length;
  const isMeal = witnessesOfMeal(clues) >= 2 * (1 + doubts);
  const consumable =
    !isGuaranteed && (isMeal || (isFuel(sheet, clues) && !kindAmong(clues.inItems[0] ?? [])));
  return consumable ? { consumable } : { consumable, goods };
}
