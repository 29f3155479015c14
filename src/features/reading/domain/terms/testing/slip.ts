import { extractReceipt } from '../../extractReceipt';
import { pagesFromPlainText } from '../../plainText';
import { TODAY } from '../../testing/read';

const FRAMES = {
  de: {
    head: 'Kaufhaus Eschenbach\nAm Anger 3, 99084 Erfurt\n20.03.2026 11:05',
    total: 'SUMME EUR',
    mark: ',',
  },
  en: { head: 'Harlow & Finch\n8 Mill Lane, Leeds LS1 4AB\n20/03/2026 11:05', total: 'TOTAL GBP', mark: '.' },
  fr: {
    head: 'Maison Verlac\n5 rue des Lilas, 44000 Nantes\n20/03/2026 11:05',
    total: 'TOTAL TTC',
    mark: ',',
  },
};

/**
 * A slip of 20 March 2026 and what must be read from it. In its rows `|` breaks a line and `=120` is a price.
 * "w24 r14?" is 24 months of warranty and 14 days to return, marked; what is not named must stay empty.
 */
export type Wording = [language: keyof typeof FRAMES, rows: string, footer: string, expected: string];

export function slipOf([language, rows, footer]: Wording): string {
  const { head, total, mark } = FRAMES[language];
  const sum = [...rows.matchAll(/=(\d+)/g)].reduce((euros, [, price]) => euros + Number(price), 0);
  const text = [head, rows, `${total}=${sum}`, footer].join('|');
  return text.replace(/=(\d+)/g, `      $1${mark}00`).replace(/\|/g, '\n');
}

export function readSlip(text: string) {
  return extractReceipt(pagesFromPlainText(text), { today: TODAY });
}

/** In the notation of `Wording`. */
export function periodsOn(text: string): string {
  const { warrantyMonths: w, returnDays: r } = readSlip(text).fields;
  return Object.entries({ w, r })
    .flatMap(([letter, found]) => (found ? `${letter}${found.value}${found.doubtful ? '?' : ''}` : []))
    .join(' ');
}
