// The fonts and words of the lines that the marks layer learns from. On Debian 12:
//   apt-get install fonts-3270 fonts-anonymous-pro fonts-dejavu fonts-freefont-ttf fonts-hack \
//     fonts-inconsolata fonts-lato fonts-liberation2 fonts-open-sans fonts-roboto-unhinted fonts-spleen \
//     fonts-terminus fonts-unifont wbritish wfrench wngerman
// SHARE names another folder in place of /usr/share.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { GlobalFonts } from '@napi-rs/canvas';

import { between, chance, oneOf } from './random';

const SHARE = process.env.SHARE ?? '/usr/share';

const FONTS = {
  training: {
    'truetype/3270': ['3270-Regular.ttf', '3270Condensed-Regular.ttf'],
    'truetype/anonymous-pro': ['Anonymous Pro.ttf', 'Anonymous Pro B.ttf'],
    'truetype/dejavu': ['DejaVuSans.ttf', 'DejaVuSansMono.ttf', 'DejaVuSansMono-Bold.ttf', 'DejaVuSerif.ttf'],
    'truetype/freefont': ['FreeMono.ttf', 'FreeMonoBold.ttf', 'FreeSans.ttf', 'FreeSerifBold.ttf'],
    'truetype/liberation2': [
      'LiberationMono-Regular.ttf',
      'LiberationMono-Bold.ttf',
      'LiberationSans-Regular.ttf',
      'LiberationSans-Bold.ttf',
      'LiberationSerif-Regular.ttf',
    ],
    'truetype/open-sans': ['OpenSans-Regular.ttf', 'OpenSans-CondBold.ttf'],
    'truetype/roboto/unhinted': ['RobotoTTF/Roboto-Regular.ttf', 'RobotoCondensed-Regular.ttf'],
    'truetype/terminus': ['TerminusTTF-4.46.0.ttf'],
    'opentype/spleen': ['spleen-8x16.otf', 'spleen-12x24.otf'],
    'opentype/unifont': ['unifont.otf'],
  },
  scoring: {
    'truetype/hack': ['Hack-Regular.ttf', 'Hack-Bold.ttf'],
    'truetype/inconsolata': ['Inconsolata.otf'],
    'truetype/lato': ['Lato-Regular.ttf', 'Lato-Bold.ttf'],
  },
};

/** Returns the names to draw with. */
export function loadFonts(purpose: keyof typeof FONTS): string[] {
  const paths = Object.entries(FONTS[purpose]).flatMap(([folder, files]) =>
    files.map((file) => join(SHARE, 'fonts', folder, file)),
  );
  return paths.map((path, index) => {
    if (!GlobalFonts.registerFromPath(path, `font${index}`)) throw new Error(`${path} is missing`);
    return `font${index}`;
  });
}

const words = ['ngerman', 'french', 'british-english'].flatMap(
  (name) => readFileSync(join(SHARE, 'dict', name), 'utf8').match(/^[a-zà-ÿß]{2,10}$/gim) ?? [],
);
const wordsByLetter = [...'äöüößßééèàâêîôûçë'].map((letter) => words.filter((word) => word.includes(letter)));

function madeUpWord(): string {
  const digits = (most: number): string => String(Math.floor(10 ** between(0, most)));
  const amount = `${digits(3)}${oneOf([',', ',', '.'])}${Math.floor(between(100, 200)).toString().slice(1)}`;
  if (chance(0.15))
    return oneOf([`${amount}€`, `${amount} €`, `${amount} €`, `€${amount}`, `£${amount}`, `£${amount}`]);
  if (chance(0.1)) return amount + oneOf(['', '', ' E', ' C', ' B', ' A', '%', '6', ' EUR']);
  if (chance(0.12))
    return (
      oneOf(['', '$', '#', 'E', 'F', 'B']) + digits(6) + oneOf(['', '.', '/', ':', '-', '.0']) + digits(2)
    );
  if (chance(0.06))
    return oneOf(['à', 'a', '&', '*', 'x', '-', ':', 'de', 'Tel.', 'Nr.', '(€)', 'EUR', 'N°']);
  const word = oneOf(chance(0.45) ? oneOf(wordsByLetter) : words);
  // Tills often print without accents, and the layer must not guess them from the word.
  return chance(0.25) ? word.normalize('NFD').replace(/[\u0300-\u036f]/g, '') : word;
}

export function madeUpLine(): string {
  const parts = Array.from({ length: Math.floor(between(1, 4.5)) }, madeUpWord);
  if (chance(0.3)) return parts.join(' ').replace(/[^ß]+/g, (run) => run.toUpperCase());
  return parts
    .map((part) => (chance(0.4) && part[0] !== 'ß' ? part[0]!.toUpperCase() + part.slice(1) : part))
    .join(' ');
}
