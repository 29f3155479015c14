import { find } from 'linkifyjs';

import { shopSiteAt } from '@/src/shops/shopSite';
import { parseWebAddress, type WebAddress } from '@/src/shops/webAddress';
import { brandAtHost } from '@/src/shops/brands';
import { MAX_SHARED_CHARACTERS } from '@/src/utils/limits';

import { mentionsOrder, orderNumberIn } from './orderNumber';
import { unwrap } from './redirects';

export interface OrderLink {
  url: string;
  /** Guessed from the domain. Empty where the link does not tell who the seller is. */
  merchant: string;
  orderNumber?: string;
}

export type LinkRefusal = 'no-link' | 'not-web' | 'too-long';

// Direction marks, zero-width characters and soft hyphens, which apps put around links and inside long ones.
const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
// Quotation marks, dashes, symbols, emoji and full-width punctuation end a link as a space does.
const LINK_BREAK = /[\s<>"`«»\u2010-\u2bff\u3000-\u303f\uff00-\uff20\ufe0f\ud800-\udfff]+/;
const WEB_SCHEME = /https?:\/\//i;
const OTHER_SCHEME = /[a-z]:\/\/|\b(?:javascript|data|mailto|tel|sms|blob|about):\S/i;
const FILE_NAME = /\.(?:zip|mov|md|sh|py|ps|ai|pl|rs)$/;

type Candidate = { address: WebAddress; hasScheme: boolean };

function withoutClosingPunctuation(link: string): string {
  const unclosed = new Map<string, number>();
  let end = 0;
  for (let index = 0; index < link.length; index++) {
    const character = link.charAt(index);
    const closing = ')]}'.charAt('([{'.indexOf(character));
    if (closing) unclosed.set(closing, (unclosed.get(closing) ?? 0) + 1);
    if (')]}'.includes(character)) {
      // A bracket that the link did not open belongs to the sentence around it.
      if (!unclosed.get(character)) break;
      unclosed.set(character, (unclosed.get(character) ?? 0) - 1);
    }
    if (!closing && !".,;:!?'*|".includes(character)) end = index + 1;
  }
  return link.slice(0, end);
}

/** With a scheme, the link runs to the end of the word: a link finder would stop at a token's last "-" or "_". */
function linksWithScheme(word: string): string[] {
  const start = word.search(WEB_SCHEME);
  if (start < 0 || OTHER_SCHEME.test(word.slice(0, start + 1))) return [];
  // Two links can touch, as in "[https://…](https://…)", but one behind "=" or "/" is a parameter.
  return word
    .slice(start)
    .split(/(?:\]\(|[,;|])(?=https?:\/\/)/i)
    .map(withoutClosingPunctuation);
}

/** "Beispiel.de" in a sentence may be a name or a typing slip; "www." or a path makes it a link. */
function isMeantAsLink({ host, rest }: WebAddress, isAlone: boolean): boolean {
  if (host.startsWith('www.') || rest !== '' || brandAtHost(host)) return true;
  return isAlone && !FILE_NAME.test(host);
}

function candidatesIn(words: string[]): Candidate[] {
  return words.flatMap((word): Candidate[] => {
    if (WEB_SCHEME.test(word)) {
      const addresses = linksWithScheme(word).flatMap((link) => parseWebAddress(link) ?? []);
      return addresses.map((address) => ({ address, hasScheme: true }));
    }
    if (!word.includes('.') || OTHER_SCHEME.test(word)) return [];
    return find(word, 'url')
      .flatMap(({ start }) => parseWebAddress(withoutClosingPunctuation(word.slice(start))) ?? [])
      .slice(0, 1)
      .filter((address) => isMeantAsLink(address, words.length === 1))
      .map((address) => ({ address, hasScheme: false }));
  });
}

function rate({ address, hasScheme }: Candidate): { link: OrderLink; score: number } {
  const site = shopSiteAt(address.host);
  // On a platform's own host, the number is the platform's and not the one that the shop prints.
  const orderNumber = site ? orderNumberIn(address.rest) : undefined;
  const merits = [hasScheme, Boolean(orderNumber), mentionsOrder(address.rest), site !== null];
  return {
    link: { url: address.url, merchant: site?.name ?? '', ...(orderNumber && { orderNumber }) },
    score: merits.reduce((score, merit) => score * 2 + Number(merit), 0),
  };
}

/** The order link in a shared text: of several, the first that looks most like an order. Nothing is fetched. */
export function readSharedLink(text: string): OrderLink | { refusal: LinkRefusal } {
  if (text.length > MAX_SHARED_CHARACTERS) return { refusal: 'too-long' };
  const words = text.replace(INVISIBLE, '').replace(/&amp;/g, '&').split(LINK_BREAK).filter(Boolean);
  const candidates = candidatesIn(words);
  const rated = candidates.flatMap(({ address, hasScheme }) => {
    const target = unwrap(address);
    return target ? [rate({ address: target, hasScheme })] : [];
  });
  if (rated.length > 0) return rated.reduce((best, next) => (next.score > best.score ? next : best)).link;
  const isOtherKind =
    candidates.length > 0 || words.some((word) => OTHER_SCHEME.test(word.replace(WEB_SCHEME, '')));
  return { refusal: isOtherKind ? 'not-web' : 'no-link' };
}
