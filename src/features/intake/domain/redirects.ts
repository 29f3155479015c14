import { parse } from 'tldts';

import { isServiceHost } from '@/src/shops/shopSite';
import { parseWebAddress, type WebAddress } from '@/src/shops/webAddress';
import { wordSet } from '@/src/utils/wordSet';

import { decoded, queryValues } from './queryValues';

const DEEPEST_NESTING = 8;
const HAS_SCHEME = /^(?:[a-z][a-z\d+.-]*:\/\/|javascript:|data:|mailto:|tel:)/i;

/** Where redirectors keep their target. A sign-in page's `continue` or `returnUrl` is not among them. */
const TARGET_NAMES = wordSet(
  'url u q redirecturl redirect uddg target to link a adurl ued mpre loc dest destination',
);

function targetInQuery(rest: string): string | undefined {
  if (/^\/(?:search|maps|sharer|intent)/.test(rest)) return undefined;
  return queryValues(rest).find(([name, value]) => TARGET_NAMES.has(name) && HAS_SCHEME.test(value))?.[1];
}

const found = (pattern: RegExp, text: string): string => pattern.exec(text)?.[1] ?? '';

function ampTarget(rest: string): string | undefined {
  const [, secure, page] = /^\/(?:amp|c|v)\/(s\/)?(.+)/.exec(rest) ?? [];
  return page && `${secure ? 'https' : 'http'}://${page}`;
}

function bingTarget(rest: string): string | undefined {
  try {
    return atob(
      found(/[?&]u=a1([\w-]+)/, rest)
        .replace(/-/g, '+')
        .replace(/_/g, '/'),
    );
  } catch {
    return undefined;
  }
}

function proofpointTarget(rest: string): string | null {
  const version2 = found(/^\/v2\/url\?(?:.*?&)?u=([^&]+)/, rest)
    .replace(/-/g, '%')
    .replace(/_/g, '/');
  const version3 = found(/^\/v3\/__(.+?)__;/, rest).replace(/^(https?:)\/(?!\/)/, '$1//');
  // In version 3 a star stands for a character that is kept elsewhere, so only the wrapped link works.
  return version3.includes('*') ? null : version3 || decoded(version2);
}

/** Redirectors with a form of their own, by their domain without its ending. */
const OWN_FORMS = new Map<string, (rest: string) => string | null | undefined>([
  ['google', (rest) => (rest.startsWith('/amp/') ? ampTarget(rest) : undefined)],
  ['ampproject', ampTarget],
  ['bing', bingTarget],
  ['yahoo', (rest) => decoded(found(/\/RU=([^/]+)/, rest))],
  ['awstrack', (rest) => decoded(found(/^\/L0\/([^/]+)/, rest))],
  ['proofpoint', proofpointTarget],
  ['urldefense', proofpointTarget],
  ['href', (rest) => found(/^\/?\?(https?:.+)/, rest)],
  ['amazon', (rest) => (/^\/gp\/(?:r|f|redirect)\.html/.test(rest) ? targetInQuery(rest) : undefined)],
  ['ebay', (rest) => (rest.startsWith('/rover/') ? targetInQuery(rest) : undefined)],
]);

function targetOf({ host, rest }: WebAddress): string | undefined {
  const { domainWithoutSuffix, isIcann } = parse(host);
  if (!isIcann) return undefined;
  return (
    OWN_FORMS.get(domainWithoutSuffix ?? '')?.(rest) ||
    (isServiceHost(host) ? targetInQuery(rest) : undefined)
  );
}

/** The page that a mail, search or social redirect leads to, without asking it. Null if that is no web page. */
export function unwrap(address: WebAddress, depth = 0): WebAddress | null {
  const target = depth < DEEPEST_NESTING ? targetOf(address) : undefined;
  if (!target || !HAS_SCHEME.test(target)) return address;
  const inner = parseWebAddress(target.trim().replace(/\s/g, encodeURIComponent));
  return inner && unwrap(inner, depth + 1);
}
