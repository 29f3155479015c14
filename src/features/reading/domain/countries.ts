import { weigh } from './evidence';
import type { Vocabulary } from './languages/Vocabulary';
import type { Line } from './layout/lines';
import { highest } from './statistics';

export interface Country {
  code: string;
  currency: string;
  /** `either` where both orders are in daily use. */
  dateOrder: 'dayFirst' | 'monthFirst' | 'either';
  /** Dialling code, domain, tax number, postcode, currency and the like, in folded text. */
  signs: RegExp[];
  /** Set where a country with another order of dates fits the page nearly as well. */
  isOrderInDoubt?: boolean;
}

const US_STATES =
  'a[klrz]|c[aot]|d[ce]|fl|ga|hi|i[adln]|k[sy]|la|m[adeinost]|n[cdehjmvy]|o[hkr]|pa|ri|s[cd]|t[nx]|ut|v[at]|w[aivy]';

export const POSTCODES = {
  british: /\b[a-pr-uwyz][a-hk-y]?\d[a-z\d]? ?\d[abd-hjlnp-uw-z]{2}\b/,
  american: new RegExp(String.raw`[a-z.][, ]+(?:${US_STATES})[,.\s]*\d{5}(?:-\d{4})?\b`),
  australian: /\b(?:nsw|vic|qld|tas|act) \d{4}\b/,
  canadian: /\b[abceghj-nprstvxy][\dio][a-z][ .]?[\do][a-z]\d\b/,
};

const country = (
  code: string,
  currency: string,
  dateOrder: Country['dateOrder'],
  ...signs: RegExp[]
): Country => ({
  code,
  currency,
  dateOrder,
  signs,
});

const NORTH_AMERICAN_PHONE = /\b\d{3}[).-] ?\d{3}[.-]\d{4}\b/;
const EURO = /€|\beur(?![a-z])/;

// prettier-ignore
const COUNTRIES: readonly Country[] = [
  country('DE', 'EUR', 'dayFirst', EURO, /\+49/, /[a-z]\.de\b/, /\bde ?\d{3} ?\d{3} ?\d{3}\b/, /\bust[ .-]*id|\btse\b/),
  country('AT', 'EUR', 'dayFirst', EURO, /\+43/, /[a-z]\.at\b/, /\batu ?\d/, /\b\d{4} (?:wien|graz|linz|salzburg)\b/),
  country('CH', 'CHF', 'dayFirst', /\+41/, /[a-z]\.ch\b/, /\bche?[- ]\d{3}/, /\bchf/, /\btwint\b/,
    /\b\d{4} (?:zurich|bern|basel|luzern|geneve|lausanne)\b/),
  country('FR', 'EUR', 'dayFirst', EURO, /\+33/, /[a-z]\.fr\b/, /\bsire[tn]|\brcs\b/, /\bfr ?\d\d(?: ?\d{3}){3}\b/),
  country('BE', 'EUR', 'dayFirst', EURO, /\+32/, /[a-z]\.be\b/, /\bbe ?0\d{3}/, /\bbtw\b|\btvac\b|bancontact/),
  country('GB', 'GBP', 'dayFirst', /£|\bgbp/, /\+44/, /\.uk\b/, /\bgb ?\d{3}/, POSTCODES.british, /\bvat\b/,
    /\bvat\b[a-z .:#]*\d{3} ?\d{2}(?: ?\d){4}\b/, /\b0[12]\d{1,3} \d{3,4} ?\d{3,4}\b|\b(?:london|england|scotland|wales)\b/),
  country('IE', 'EUR', 'dayFirst', EURO, /\+353/, /[a-z]\.ie\b/, /\bireland\b|\bdublin\b/, /\bvat\b/,
    /\b(?:ie ?)?\d{7}[a-w][a-i]?\b/),
  country('US', 'USD', 'monthFirst', /\$|\busd/, POSTCODES.american, /sales tax/, /^tax\b[^a-z\n]*\d\.\d\d/m,
    NORTH_AMERICAN_PHONE, /\bunited states\b|\busa\b|\d\/\d\d.{0,6}\d:\d\d(?::\d\d)? ?[ap]m\b/),
  country('CA', 'CAD', 'either', POSTCODES.canadian, /[a-z]\.ca\b/, /\$|\bcad\b/, NORTH_AMERICAN_PHONE,
    /\bt\.?p\.?s\b|\bt\.?[vu]\.?q\b|\b[ghpq]st\b/, /\brt ?0001|\binterac\b/, /\b(?:canada|quebec|montreal|toronto|qc)\b/),
  country('AU', 'AUD', 'dayFirst', /\+61/, /\.au\b/, /\babn\b/, /\bgst\b/, /\$|\baud\b/, POSTCODES.australian),
  country('MY', 'MYR', 'dayFirst', /\+60/, /\bsdn\.? ?bhd/, /\brm\b|\brm\d/, /\bjalan\b|\bjln\b/, /\bgst\b/),
];

/** Signs repeat, so the start and the end of a long document are enough. */
const CHARACTERS_SEARCHED = 4000;

const WEIGHTS = { sign: 1, speaksTheLanguage: 1.6, homeOfTheLanguage: 0.5 };

export function findCountry(lines: readonly Line[], language?: Vocabulary): Country | undefined {
  const whole = lines.map(({ folded }) => folded).join('\n');
  const text =
    whole.length > 2 * CHARACTERS_SEARCHED
      ? whole.slice(0, CHARACTERS_SEARCHED) + whole.slice(-CHARACTERS_SEARCHED)
      : whole;
  const scored = COUNTRIES.map((country) => ({
    country,
    score: weigh(WEIGHTS, {
      sign: country.signs.filter((sign) => sign.test(text)).length,
      speaksTheLanguage: language?.spokenIn.includes(country.code) ?? false,
      homeOfTheLanguage: language?.homeCountry === country.code,
    }),
  }));
  const best = highest(scored, ({ score }) => score);
  // English alone points to no country.
  if (!best || best.score === 0 || best.score === WEIGHTS.speaksTheLanguage) return undefined;
  const isRival = ({ country, score }: typeof best): boolean =>
    country.dateOrder !== best.country.dateOrder &&
    country.dateOrder !== 'either' &&
    best.score - score < WEIGHTS.sign / 2;
  return { ...best.country, isOrderInDoubt: scored.some(isRival) };
}
