/** How each currency is printed, in folded text. */
const MARKS: [code: string, mark: RegExp][] = [
  ['EUR', /€|(?<![a-z])euro?s?(?![a-z])/],
  ['GBP', /£|(?<![a-z])gbp(?![a-z])/],
  ['CHF', /(?<![a-z])(?:chf|sfr)(?![a-z])|(?<![a-z-])fr\.? ?\d+\.[\d-]/],
  ['USD', /(?<![a-z])(?:usd(?![a-z])|us ?\$|u\.s\. ?\$)/],
  ['CAD', /(?<![a-z])(?:cad(?![a-z])|(?:ca?|cdn) ?\$)|\$ ?ca\b/],
  ['AUD', /(?<![a-z])(?:aud(?![a-z])|au?\$)/],
  ['INR', /₹|(?<![a-z])inr(?![a-z])/],
  ['MYR', /(?<![a-z])(?:myr|rm)(?![a-z])/],
];
const OTHER_CODES =
  /\b(?:DKK|SEK|NOK|PLN|CZK|HUF|RON|JPY|CNY|NZD|SGD|HKD|AED|ZAR|MXN|BRL|HRK|BGN|ISK|ILS|THB|KRW|PKR|TRY|DEM|ATS|FRF)\b/;
/** Most lines have no mark at all, and one test is cheaper than nine. */
const ANY_MARK = /[$€£₹]|eur|gbp|chf|fr|usd|cad|aud|inr|myr|rm/;

/** Signs that several currencies share, each with those that it can mean: the likeliest first. */
export const SHARED_MARKS: [mark: RegExp, codes: string[]][] = [
  [/\$/, ['USD', 'CAD', 'AUD', 'NZD', 'SGD']],
  [/(?<![a-z])rs\.?\s?\d/, ['INR', 'PKR']],
];

/** The currencies that a line names beyond doubt. */
export function currenciesNamedOn({ text, folded }: { text: string; folded: string }): string[] {
  const marked = ANY_MARK.test(folded) ? MARKS.filter(([, mark]) => mark.test(folded)) : [];
  return [...marked.map(([code]) => code), ...(OTHER_CODES.exec(text) ?? [])];
}
