import type { Country } from '../countries';
import { decide, weigh } from '../evidence';
import { says, type Line } from '../layout/lines';
import type { Entry } from '../sums/entries';
import type { Finding } from '../TextReader';

/** How each currency is printed, in folded text. A bare $ is the dollar of the receipt's country. */
const MARKS: Record<string, RegExp> = {
  EUR: /€|(?<![a-z])euro?s?(?![a-z])/,
  GBP: /£|(?<![a-z])gbp(?![a-z])/,
  CHF: /(?<![a-z])(?:chf|sfr)(?![a-z])|(?<![a-z-])fr\. ?\d+\.[\d-]/,
  USD: /(?<![a-z])(?:usd(?![a-z])|us ?\$)/,
  CAD: /(?<![a-z])(?:cad(?![a-z])|(?:ca?|cdn) ?\$)|\$ ?ca\b/,
  AUD: /(?<![a-z])(?:aud(?![a-z])|au?\$)/,
  INR: /₹|(?<![a-z])(?:inr(?![a-z])|rs\.? ?\d)/,
  MYR: /(?<![a-z])(?:myr|rm)(?![a-z])/,
};
const OTHER_CODES =
  /\b(?:DKK|SEK|NOK|PLN|CZK|HUF|RON|JPY|CNY|NZD|SGD|HKD|AED|ZAR|MXN|BRL|HRK|BGN|ISK|ILS|THB|KRW|DEM|ATS|FRF)\b/;
const DOLLARS = ['USD', 'CAD', 'AUD'];

/** OCR confuses € and £, so the country decides between them. */
const LOOK_ALIKE = ['EUR', 'GBP'];

const WEIGHTS = { besideTotal: 3, shareOfMarks: 2.5, printedOften: 1, ofTheCountry: 2.7 };
const THRESHOLDS = { least: 1, sure: 2, lead: 1 };

function currenciesNamedOn({ text, folded }: Line): string[] {
  return [
    ...Object.keys(MARKS).filter((code) => MARKS[code]!.test(folded)),
    ...(OTHER_CODES.exec(text) ?? []),
  ];
}

export function findCurrency(
  lines: readonly Line[],
  total?: Entry,
  country?: Country,
): Finding<string> | undefined {
  const marked = lines.filter((line) => line.amounts.length > 0 || says(line, 'currency'));
  const named = new Map(marked.map((line) => [line, currenciesNamedOn(line)]));
  const local = country?.currency ?? '';
  const dollar = [...[...named.values()].flat(), local].find((code) => DOLLARS.includes(code)) ?? 'USD';

  const marksOn = (line: Line): string[] => {
    const isSignFromOcr = !says(line, 'currency') && line.source === 'ocr';
    const codes = line.text.includes('$') ? [dollar] : (named.get(line) ?? []);
    return codes.map((code) =>
      isSignFromOcr && LOOK_ALIKE.includes(code) && LOOK_ALIKE.includes(local) ? local : code,
    );
  };
  const marks = marked.flatMap(marksOn);
  const besideTotal = total ? marksOn(total.line) : [];
  const candidates = [...new Set(total && local ? [...marks, local] : marks)].map((code) => {
    const count = marks.filter((mark) => mark === code).length;
    const score = weigh(WEIGHTS, {
      besideTotal: besideTotal.includes(code),
      shareOfMarks: count / Math.max(marks.length, 1),
      printedOften: count > 1,
      ofTheCountry: code === local,
    });
    return { value: code, score, cell: total?.cell };
  });
  return decide(candidates, THRESHOLDS);
}
