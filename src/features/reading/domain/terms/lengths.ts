import type { Span } from '../tokens/letters';
import type { Word } from './lexicon';
import type { Sense, Unit } from './words/TermWords';

export interface Length {
  count: number;
  /** Several where the letter is a day in one language and a year in another. */
  units: Unit[];
  /** A single letter, which may as well be metres or a size. */
  isTerse?: boolean;
}

interface LengthToken extends Span {
  roles: ('length' | Sense)[];
  length: Length;
}

const UNITS: Unit[] = ['hours', 'days', 'weeks', 'fortnights', 'months', 'years', 'lifetime'];
const COUNT = /(?<![\d/]|\d[.,:])(?:(\d{1,2}) ?([+-]) ?)?((?:\b[li])?\d[\do]{0,2})([.,]5)?\)?[\s-]{0,2}$/;
// The second of "within 30 days, or else within 14".
const BARE_COUNT = /^([^.\d]{3,60}[a-z:] ?)(\d{1,3})(?= ?(?:[.,;)](?!\d)|$| for| fur| pour))/;

/** The number that stands before a unit: "24", "2+3", "two (2)", "einundzwanzig", "ein halbes". */
function countBefore(words: readonly Word[], at: number, folded: string): (Length & Span) | undefined {
  const unit = words[at]!;
  // "2 extra years", "30 full days"
  const isQualified = words[at - 1]?.senses.some((sense) => sense === 'extra' || sense === 'plain');
  const length = { units: UNITS.filter((one) => unit.senses.includes(one)), end: unit.end };
  for (const next of isQualified && unit.start - words[at - 1]!.end < 2 ? [at, at - 1] : [at]) {
    const end = words[next]!.start;
    const digits = COUNT.exec(folded.slice(Math.max(0, end - 12), end));
    if (digits) {
      const [printed, first, sign, figure = '', half] = digits;
      const count = Number(figure.replace(/o/g, '0').replace(/[li]/, '1')) + (half ? 0.5 : 0);
      // "3-5 days" is an estimate, and terms give none.
      if (sign === '-') return undefined;
      return { ...length, count: count + Number(first ?? 0), start: end - printed.length };
    }
    let [count, start] = [0, end];
    for (
      let index = next - 1;
      index >= 0 && /^[\s-]?$/.test(folded.slice(words[index]!.end, start));
      index--
    ) {
      const { number, senses } = words[index]!;
      const joins = count > 0 && senses.includes('and') && (words[index - 1]?.number ?? 0) > 0;
      const isArticle = number === 1 && count > 0 && folded.slice(words[index]!.end, start) !== '';
      if (senses.includes('half')) return { ...length, count: 0.5, start: words[index]!.start };
      if ((!number && !joins) || isArticle) break;
      [count, start] = [count + (number ?? 0), words[index]!.start];
    }
    if (count > 0 && unit.end - unit.start > 1) return { ...length, count, start };
  }
  return undefined;
}

function countedUnits(words: readonly Word[], folded: string): LengthToken[] {
  return words.flatMap((word, at): LengthToken[] => {
    if (word.senses.includes('lifetime')) {
      return [{ ...word, roles: ['length'], length: { count: 1, units: ['lifetime'] } }];
    }
    const counted =
      word.senses.some((sense) => UNITS.includes(sense as Unit)) && countBefore(words, at, folded);
    if (!counted) return [];
    const { start, end, count, units } = counted;
    // Part of a code, such as "F103C8T6".
    if (
      word.end - word.start === 1 &&
      /\w\w/.test((folded[start - 1] ?? ' ') + folded[start]) &&
      /\d/.test(folded.slice(Math.max(0, start - 4), start) + folded.charAt(end))
    )
      return [];
    const within = words.slice(Math.max(0, at - 1), at + 1).filter((other) => other.start >= start);
    const roles: LengthToken['roles'] = within.flatMap(({ senses }) =>
      senses.filter((sense) => sense === 'extra' || sense === 'payout'),
    );
    if (folded.slice(start, end).includes('+')) roles.push('inTotal');
    return [
      {
        start,
        end,
        roles: ['length', ...roles],
        length: { count, units, isTerse: word.end - word.start === 1 },
      },
    ];
  });
}

/** A figure that takes its unit from the length before it. */
function bareCountAfter({ end, length }: LengthToken, text: string, folded: string): LengthToken[] {
  const [, between = '', count] = BARE_COUNT.exec(folded.slice(end, end + 70)) ?? [];
  const start = end + between.length;
  if (!count || !/[,;]/.test(between) || text[start - 1] === '\n') return [];
  return [
    { start, end: start + count.length, roles: ['length'], length: { ...length, count: Number(count) } },
  ];
}

/** The lengths of time in a text, given its known words. */
export function lengthsAmong(words: readonly Word[], text: string, folded: string): LengthToken[] {
  const lengths = countedUnits(words, folded);
  return [...lengths, ...lengths.flatMap((length) => bareCountAfter(length, text, folded))];
}
