import { getDomain, parse } from 'tldts';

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
  key: string;
  cell: Cell;
}

const ENDINGS = 'com|net|org|eu|de|at|ch|fr|be|lu|nl|ie|ca|uk|us|au|my|io|co|biz|info|shop|store|example';
const HOST = String.raw`(?:[a-z\d][a-z\d-]{0,40}\.){1,4}`;
const LINK = new RegExp(
  String.raw`(?<![\w.@äöü-])(?:([\wäöü.+-]{1,64}) ?@ ?(${HOST}[a-z]{2,12})|(?:https?:\/\/|(?=www\.))(${HOST}[a-z]{2,12})|(${HOST}(?:${ENDINGS})))(?![\w@-]|:\w)`,
  'gi',
);
const MAIL_SERVICES =
  /^(?:g(?:oogle)?mail|gmx|web|t-online|outlook|hotmail|yahoo|icloud|aol|orange|wanadoo|laposte|sfr|bluewin)$/;
const SHORTEST_PART = 4;
const SURVEY = /survey|feedback|listens|sondage|umfrage|views|^tell/;

/** OCR puts spaces beside the dots of an address. */
const closeGaps = (text: string): string =>
  text
    .replace(/\bw ?w{1,2} ?[.,] ?([\w-]+)(?: ([\w-]+))?? ?[.,] ?(?=[a-z]{2})/gi, 'www.$1$2.')
    .replace(/\.con\b/, '.com')
    .replace(/@ (?=\w+\.)/, '@');

export function findLinks(lines: readonly Line[]): Link[] {
  return lines
    .filter(({ folded }) => /[a-z\d] ?\. ?[a-z]{2}/.test(folded))
    .flatMap((line) =>
      line.cells.flatMap((cell) =>
        matchesIn(closeGaps(cell.text), LINK).flatMap(([, user, mailHost, webHost, bareHost]): Link[] => {
          const host = (mailHost ?? webHost ?? getDomain(bareHost!) ?? '').toLowerCase();
          const { domainWithoutSuffix, isIcann } = parse(host);
          const label = isIcann || user || host.endsWith('.example') ? (domainWithoutSuffix ?? '') : '';
          // "PAIN.DE MIE" is an abbreviation.
          if (label.length < 2 || (bareHost && line.amounts.length > 0)) return [];
          if (
            says({ phrases: findPhrases(label) }, 'provider') ||
            SURVEY.test(label) ||
            /powered|version/.test(line.folded)
          )
            return [];
          const key = user && MAIL_SERVICES.test(label) ? '' : squeeze(label);
          return [
            {
              kind: user ? 'mail' : 'web',
              text: user ? `${user.toLowerCase()}@${host}` : host,
              host,
              label,
              key,
              cell,
            },
          ];
        }),
      ),
    );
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
