import fc from 'fast-check';

import { highest, sum } from '../../statistics';
import type { Sample } from '../../testing/read';
import { SHOP_TEXTS, type ShopTexts } from './shopTexts';

interface Dice {
  pick<Option>(options: readonly Option[]): Option;
  some<Option>(options: readonly Option[], most: number): Option[];
  chance(share: number): boolean;
  below(limit: number): number;
}

interface Bought {
  name: string;
  count: number;
  cents: number;
}

type Layout = (item: Bought) => string[];

const COUNT_COLUMN = 8;
const THROWS = 300;
const GRAIN = 2 ** 20;

function diceOf(seed: number): Dice {
  const throws = fc.sample(fc.noBias(fc.nat(GRAIN - 1)), { seed, numRuns: THROWS });
  const below = (limit: number): number => Math.floor((throws.pop()! * limit) / GRAIN);
  return {
    below,
    pick: (options) => options[below(options.length)]!,
    chance: (share) => below(100) < 100 * share,
    some(options, most) {
      const left = [...options];
      return Array.from({ length: below(most + 1) }, () => left.splice(below(left.length), 1)[0]!);
    },
  };
}

function wrapped(text: string, width: number): string[] {
  const lines: string[] = [];
  for (const word of text.split(' ')) {
    const longer = `${lines.at(-1)} ${word}`;
    if (lines.length > 0 && longer.length <= (width || Infinity)) lines[lines.length - 1] = longer;
    else lines.push(word);
  }
  return lines;
}

/** One shop's way to set an item, and the head that goes with it. */
function layoutOf(texts: ShopTexts, dice: Dice, width: number): { head: string[]; layout: Layout } {
  const { money, heads } = texts;
  const beside = (lines: string[], at: number, text: string): string[] =>
    lines.map((line, index) =>
      index === at ? line.padEnd((width || Math.max(...lines.map(({ length }) => length))) + 3) + text : line,
    );
  const columns = (...cells: string[]): string => cells.map((cell) => cell.padStart(15)).join('');
  const details = dice.some(texts.details, 3);
  const hasSubtitles = dice.chance(0.35);
  const isStruck = dice.chance(0.2);
  const button = dice.pick(['', dice.pick(texts.buttons)]);
  const priceRow = dice.pick([
    () => 0,
    () => 0,
    (lines: number) => Math.floor(lines / 2),
    (lines: number) => lines - 1,
  ]);
  const block = ({ name }: Bought): string[] => [
    ...wrapped(name, width),
    ...(hasSubtitles ? [dice.pick(texts.subtitles)] : []),
    ...details,
  ];
  const price = ({ count, cents }: Bought): string =>
    (isStruck ? `${money(count * cents + 1500)}  ` : '') + money(count * cents);
  const quantity = ({ count }: Bought): string => `${heads[1]}: ${count}`;

  const inTable: Layout = (item) => {
    const lines = block(item);
    return beside(
      lines,
      priceRow(lines.length),
      columns(`${item.count}`, money(item.cents), money(item.count * item.cents)),
    );
  };
  const afterCount: Layout = (item) => {
    const lines = block(item);
    const at = priceRow(lines.length);
    const rows = beside(lines, at, columns(money(item.cents), money(item.count * item.cents)));
    return rows.map((line, index) => (index === at ? `${item.count}` : '').padEnd(COUNT_COLUMN) + line);
  };
  const layout = dice.pick<Layout>([
    inTable,
    afterCount,
    (item) => beside([...block(item), quantity(item)], priceRow(block(item).length), price(item)),
    (item) => beside([...block(item), quantity(item), price(item)], 0, button),
    (item) => [...wrapped(item.name, width), price(item), ...details],
    (item) => beside(wrapped(`${item.count} x ${item.name}`, width), 0, price(item)),
    (item) => [...block(item), quantity(item)],
  ]);
  if (layout === inTable) return { layout, head: beside([heads[0]], 0, columns(...heads.slice(1))) };
  if (layout === afterCount)
    return {
      layout,
      head: [heads[1].padEnd(COUNT_COLUMN) + beside([heads[0]], 0, columns(...heads.slice(2)))[0]],
    };
  return { layout, head: dice.some([...texts.headings, ...texts.statuses], 1) };
}

function generatedOrder(seed: number): Sample {
  const dice = diceOf(seed);
  const texts = dice.pick(SHOP_TEXTS);
  const { money } = texts;
  // A mail's HTML has no width: nothing wraps, and no blank line parts the items.
  const width = dice.pick([0, 0, 26, 34, 46, 64]);
  const { head, layout } = layoutOf(texts, dice, width);
  const names = [dice.pick(texts.names), ...dice.some(texts.names, 2)];
  const items = [...new Set(names)].map((name) => ({
    name,
    count: dice.pick([1, 1, 1, 2]),
    cents: 499 + 100 * dice.below(150),
  }));
  const indent = ' '.repeat(head.length === 1 && head[0]!.includes('  ') ? 0 : dice.pick([0, 6]));
  const gap = width > 0 ? dice.pick([[''], [''], []]) : [];
  const list = [
    ...head,
    ...items.flatMap((item) => [...layout(item).map((line) => indent + line), ...gap]),
  ].join('\n');

  const sumRow = (label: string, cents: number): string =>
    label.padEnd((width || label.length) + 3) + money(cents);
  const goods = sum(items.map(({ count, cents }) => count * cents));
  const shipping = 395 + 100 * dice.below(dice.pick([10, 10, 90]));
  // A screenshot may hold only some of the items, so that nothing adds up.
  const unseen = dice.chance(0.25) ? 1237 : 0;
  const summary = [
    ...(dice.chance(0.75) ? [sumRow(texts.subtotal, goods + unseen)] : []),
    sumRow(dice.pick(texts.shipping), shipping),
    sumRow(dice.pick(texts.totals), goods + unseen + shipping),
  ].join('\n');
  const advert = `${dice.pick(texts.adverts)}\n${dice.pick(texts.names)} Plus\n${money(1900 + 100 * dice.below(300))}`;
  const blocks = [
    ...dice.some(texts.intros, 4),
    ...(dice.chance(0.25) ? [summary, list] : [list, ...(dice.chance(0.15) ? [advert] : []), summary]),
    ...dice.some([advert, ...texts.outros], 3),
  ];
  const isPriced = list.includes(money(items[0]!.count * items[0]!.cents));
  const product = highest(items, ({ count, cents }) => (isPriced ? count * cents : 0))!.name;
  return [`generated order ${seed}`, blocks.join(width > 0 ? '\n\n' : '\n'), { product }];
}

/** Order pages and mails put together from the parts that shops use, the same ones on every run. */
export function generatedOrders(count: number, firstSeed = 0): Sample[] {
  return Array.from({ length: count }, (_, index) => generatedOrder(firstSeed + index));
}
