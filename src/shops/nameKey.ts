import { fold } from '@/src/utils/folding';
import { wordSet } from '@/src/utils/wordSet';

import { PLAIN_FORMS, TRAILING_FORMS } from './legalForms';

const JOINERS = wordSet('and und et');

const WEB_AFFIXES = /^(?:https?:\/\/)?www\.|\.(?:co\.uk|com\.be|com|net|de|at|ch|fr|be|lu|nl|ie|ca|eu)\b\/?/g;
const DOTTED_FORM =
  /\b(?:s\.? ?a\.? ?r\.? ?l|e\. ?k(?:fm|fr)?|(?:ges\.? ?)?m\. ?b\. ?h|[a-z](?:\.[a-z])+)\b/g;
// "Mueller" is "Müller" on a till that has no umlauts, but "Bauer" is not "Baur".
const SPELLED_UMLAUT = /(^|[^aeiouq])([aou])e/g;
const SEPARATORS = /[^a-z0-9\u00c0-\u1fff\u3040-\ud7ff]+/;

function plainWords(name: string): string[] {
  return fold(name)
    .replace(WEB_AFFIXES, '')
    .replace(DOTTED_FORM, (form) => form.replace(/[. ]/g, ''))
    .replace(/'/g, '')
    .split(SEPARATORS)
    .filter(Boolean);
}

const isLegalForm = (word: string, index: number): boolean =>
  PLAIN_FORMS.has(word) || (index > 0 && TRAILING_FORMS.has(word));

/** The words that tell a shop from others: folded, without legal form, punctuation or a domain's ending. */
export function nameWords(name: string): string[] {
  const words = plainWords(name);
  const telling = words.filter(
    (word, index) => !isLegalForm(word, index) && (index === 0 ? word !== 'the' : !JOINERS.has(word)),
  );
  return (telling.length > 0 ? telling : words).map((word) => word.replace(SPELLED_UMLAUT, '$1$2'));
}

/** A name up to its legal form. What follows that is a branch or a town. */
export function beforeLegalForm(name: string): string {
  const words = plainWords(name);
  const end = words.findIndex((word, index) => index > 0 && isLegalForm(word, index));
  return (end < 0 ? words : words.slice(0, end)).join(' ');
}

/** Equal for all spellings of one name: "MEDIA MARKT GmbH", "MediaMarkt" and "mediamarkt.de". */
export function nameKey(name: string): string {
  return nameWords(name).join('');
}
