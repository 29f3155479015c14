import { brandNamed } from '@/src/shops/brands';

import { COUNTRIES, type Country } from './countrySigns';
import type { Judge } from './judging/judge';
import type { Vocabulary } from './languages/Vocabulary';
import type { Line } from './layout/lines';

/** The likeliest country. */
export interface Whereabouts extends Country {
  /** The probability that the receipt is from a country of which this holds. */
  chanceOf(holds: (country: Country) => boolean): number;
}

/** Signs repeat, so the start and the end of a long document are enough. */
const CHARACTERS_SEARCHED = 3000;
const LOGO_ROWS = 2;

export function findCountry(
  lines: readonly Line[],
  language: Vocabulary | undefined,
  judge: Judge,
): Whereabouts | undefined {
  const whole = lines.map(({ folded }) => folded).join('\n');
  const text =
    whole.length > 2 * CHARACTERS_SEARCHED
      ? whole.slice(0, CHARACTERS_SEARCHED) + whole.slice(-CHARACTERS_SEARCHED)
      : whole;
  const shown = COUNTRIES.map(({ signs }) => Object.entries(signs).filter(([, sign]) => sign.test(text)));
  // English alone points to no country.
  if (!language?.homeCountry && shown.every((signs) => signs.length === 0)) return undefined;

  const chain = lines
    .slice(0, LOGO_ROWS)
    .map((line) => brandNamed(line.text))
    .find(Boolean);
  const candidates = COUNTRIES.map((country, index) => ({
    value: country.code,
    country,
    pro: {
      ...Object.fromEntries(shown[index]!.map(([name]) => [name, true])),
      speaksTheLanguage: language?.spokenIn.includes(country.code) ?? false,
      homeOfTheChain: chain?.countries.includes(country.code.toLowerCase()) ?? false,
      mostSpeakers: language?.spokenIn[0] === country.code,
    },
    contra: { noSign: shown[index]!.length === 0 },
  }));
  const verdict = judge('country', { candidates });
  return (
    verdict && {
      ...verdict.winner.country,
      chanceOf: (holds) =>
        verdict.standings.reduce(
          (chance, { candidate, share }) => chance + (holds(candidate.country) ? share : 0),
          0,
        ),
    }
  );
}
