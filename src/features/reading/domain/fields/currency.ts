import { says, type Line } from '../layout/lines';
import type { Sheet } from '../Sheet';
import type { Finding } from '../TextReader';
import { currenciesNamedOn, SHARED_MARKS } from '../tokens/currencies';

/** Another country's dollar is on the ballot if that country is likelier than this. */
const RIVAL_CHANCE = 0.15;

/** OCR confuses € and £, and reads them into specks. */
const isBareSign = (line: Line): boolean => line.source === 'ocr' && !says(line, 'currency');

export function findCurrency({ lines, total, country, judge }: Sheet): Finding<string> | undefined {
  const marked = lines.filter((line) => line.amounts.length > 0 || says(line, 'currency'));
  const marks = marked.flatMap((line) => currenciesNamedOn(line).map((code) => ({ code, line })));
  const shared = SHARED_MARKS.map(([mark, codes]) => ({
    codes,
    lines: marked.filter(({ folded }) => mark.test(folded)),
  })).filter((one) => one.lines.length > 0);
  const markCount = shared.reduce((count, one) => count + one.lines.length, marks.length);
  const totalLine = total?.entry?.line;
  const local = total && country ? [country.currency] : [];
  const chanceOf = (code: string): number => country?.chanceOf(({ currency }) => currency === code) ?? 0;
  const meant = shared.flatMap((one) =>
    one.codes.filter((code, index) => index === 0 || chanceOf(code) > RIVAL_CHANCE),
  );
  const codes = new Set([...marks.map(({ code }) => code), ...local, ...meant]);

  const candidates = [...codes].map((code) => {
    const own = marks.filter((mark) => mark.code === code).map(({ line }) => line);
    const possible = shared.find((one) => one.codes.includes(code))?.lines ?? [];
    return {
      value: code,
      cell: total?.entry?.cell,
      chance: chanceOf(code),
      isNamed: own.some((line) => !isBareSign(line)),
      markCount: own.length + possible.length,
      own,
      possible,
    };
  });
  return judge('currency', {
    candidates: candidates.map(({ own, possible, ...choice }) => ({
      ...choice,
      pro: {
        namedBesideTotal: own.some((line) => line === totalLine && !isBareSign(line)),
        markBesideTotal: [...own, ...possible].some((line) => line === totalLine),
        named: choice.isNamed,
        shareOfMarks: choice.markCount / Math.max(markCount, 1),
        printedOften: choice.markCount > 1,
        ofTheCountry: choice.chance,
      },
      contra: { otherMarksOnly: choice.markCount === 0 && markCount > 1 },
    })),
    trustIn: ({ chance, isNamed, markCount: count }) => ({
      pro: { named: isNamed, ofTheCountry: chance },
      contra: { guessed: count === 0, guessedInDoubt: isNamed ? 0 : 1 - chance },
    }),
  })?.finding;
}
