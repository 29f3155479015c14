import { beforeLegalForm } from '@/src/shops/nameKey';
import { fold } from '@/src/utils/folding';

const LETTERS_FROM = 30;

/** "MediaMarkt" and "Media Markt GmbH" both give "MM". */
export function initialsOf(name: string): string {
  const words = beforeLegalForm(name.replace(/([a-z]{2})([A-Z][a-z])/g, '$1 $2')).split(' ');
  const telling = words.filter(
    (word, index) => index === 0 || !/^(?:de|du|des|la|le|les|und|and|et|of)$/.test(word),
  );
  return (
    telling
      .slice(0, 2)
      .map((word) => word.charAt(0))
      .join('')
      .toUpperCase() || '#'
  );
}

const squeezed = (text: string): string => text.replace(/[ '.-]/g, '');

/** Those that hold every word of `text`, whatever its case, accents and hyphens. */
export function matchingNames<Row extends { nameFolded: string }>(rows: readonly Row[], text: string): Row[] {
  const words = fold(text).split(' ').map(squeezed);
  return rows.filter(({ nameFolded }) => words.every((word) => squeezed(nameFolded).includes(word)));
}

/** Sorted rows under their first letters, once there are too many to take in at a glance. */
export function underLetters<Row extends { nameFolded: string }>(rows: readonly Row[]): (Row | string)[] {
  if (rows.length < LETTERS_FROM) return [...rows];
  const groups = new Map<string, Row[]>();
  for (const row of rows) {
    const letter = /^[a-z]/.exec(row.nameFolded)?.[0].toUpperCase() ?? '#';
    const group = groups.get(letter) ?? [];
    group.push(row);
    groups.set(letter, group);
  }
  return [...groups].flatMap(([letter, group]) => [letter, ...group]);
}
