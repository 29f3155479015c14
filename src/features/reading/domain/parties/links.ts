import { getDomain, getDomainWithoutSuffix } from 'tldts';

import { brandAtHost } from '@/src/shops/brands';
import { SERVICES } from '@/src/shops/intermediaries';
import { shopSiteAt } from '@/src/shops/shopSite';
import { parseWebAddress } from '@/src/shops/webAddress';

import { says, type Cell, type Line } from '../layout/lines';
import { matchesIn, squeeze } from '../tokens/letters';
import { findPhrases } from '../tokens/phrases';

/** A web or mail address. */
export interface Link {
  kind: 'web' | 'mail';
  text: string;
  host: string;
  /** The host's own part: "mediamarkt" of www.mediamarkt.de. */
  label: string;
  /** The label squeezed. Empty for a service that many use, such as a mail host. */
  key: string;
  /** The shop's name as far as the host tells it. */
  shop?: string;
  cell: Cell;
}

const ENDINGS =
  'com|net|org|eu|de|at|ch|fr|be|lu|nl|ie|ca|uk|us|au|nz|in|pk|sg|my|io|co|biz|info|shop|store|example';
const HOST = String.raw`(?:[a-z\d][a-z\d-]{0,40}\.){1,4}`;
const LINK = new RegExp(
  String.raw`(?<![\w.@äöü-])(?:([\wäöü.+-]{1,64}) ?@ ?(${HOST}[a-z]{2,12})|(?:https?:\/\/|(?=www\.))(${HOST}[a-z]{2,12})|(${HOST}(?:${ENDINGS})))(?![\w@-]|:\w)`,
  'gi',
);
const MAIL_WITHOUT_AT_SIGN = /\be?-?[mn]a[il1]{2} ?: ?(?!.*www)([\w. -]{3,64}?) ?(\.[a-z]{2,3})$/;
const LETTER_LIKE_DIGIT = 'olz34sb7bg';
const MOST_LINES = 80;
const SHORTEST_PART = 4;
const SURVEY = /survey|feedback|listens|sondage|umfrage|views|^tell/;

/** OCR puts spaces beside the dots of an address. */
const closeGaps = (text: string): string =>
  text
    .replace(/\bw ?w{1,2} ?[.,] ?([\w-]+)(?: ([\w-]+))?? ?[.,] ?(?=[a-z]{2})/gi, 'www.$1$2.')
    .replace(/\.con\b/, '.com')
    .replace(/\bwww ?\.([\w-]+) (com|net|org)\b/, 'www.$1.$2')
    .replace(/(@[\w-]+) ?\. ?(?=[a-z]{2,3}$)/, '$1.')
    .replace(/\bww\.(?=\w)/, 'www.')
    .replace(/@ (?=\w+\.)/, '@');

/** OCR takes an @ for a letter. A mail service's name shows where it stood; without one the rest is no website. */
const restoreAtSign = (text: string): string =>
  text.replace(MAIL_WITHOUT_AT_SIGN, (_, name: string, ending: string) => {
    const at = [...name].findIndex((_letter, index) => index > 0 && SERVICES.has(name.slice(index + 1)));
    return at < 0 ? '' : `${name.slice(0, at)}@${name.slice(at + 1)}${ending}`;
  });

/** OCR reads a brand's host with digits for letters: "1id1.co.uk". */
function withLetters(host: string): string {
  const lettered = host.replace(/\d/g, (digit) => LETTER_LIKE_DIGIT[Number(digit)]!);
  return lettered !== host && !brandAtHost(host) && brandAtHost(lettered) ? lettered : host;
}

function linksIn(cell: Cell, siteAt: typeof shopSiteAt): Link[] {
  const { line } = cell;
  // An accent in an address that OCR has read is a speck.
  const printed = line.source === 'ocr' ? restoreAtSign(line.folded.slice(cell.start, cell.end)) : cell.text;
  return matchesIn(closeGaps(printed), LINK).flatMap(([, user, mailHost, webHost, bareHost]): Link[] => {
    const read = (mailHost ?? webHost ?? getDomain(bareHost!) ?? '').toLowerCase();
    const host = line.source === 'ocr' ? withLetters(read) : read;
    const label = (user || parseWebAddress(host) ? getDomainWithoutSuffix(host) : null) ?? '';
    // "PAIN.DE MIE" is an abbreviation.
    if (label.length < 2 || (bareHost && line.amounts.length > 0)) return [];
    if (
      says({ phrases: findPhrases(label) }, 'provider') ||
      SURVEY.test(label) ||
      /powered|version/.test(line.folded)
    )
      return [];
    const site = siteAt(host);
    const text = user ? `${user.toLowerCase()}@${host}` : host;
    return [
      {
        kind: user ? 'mail' : 'web',
        text,
        host,
        label,
        key: site ? squeeze(label) : '',
        shop: site?.name || undefined,
        cell,
      },
    ];
  });
}

export function findLinks(lines: readonly Line[]): Link[] {
  const sites = new Map<string, ReturnType<typeof shopSiteAt>>();
  const siteAt: typeof shopSiteAt = (host) =>
    (sites.has(host) ? sites : sites.set(host, shopSiteAt(host))).get(host)!;
  return lines
    .filter(({ folded }) => /[a-z\d] ?\. ?[a-z]{2}/.test(folded))
    .slice(0, MOST_LINES)
    .flatMap(({ cells }) => cells.flatMap((cell) => linksIn(cell, siteAt)));
}

/** Whether a squeezed name and a domain belong together: "zweiradstadler" and "stadler". */
export function sharesName({ key, label }: Link, name: string): boolean {
  const words = key ? label.split('-') : [];
  const [shorter, longer] = key.length < name.length ? [key, name] : [name, key];
  if (shorter.length < SHORTEST_PART) return key.length > 1 && name.startsWith(key);
  return (
    longer.includes(shorter) ||
    (words[0] !== undefined && words[0].length > SHORTEST_PART && name.includes(words[0]))
  );
}
