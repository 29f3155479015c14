import { toASCII } from 'punycode/punycode.js';
import { parse } from 'tldts';

export interface WebAddress {
  /** As it was given, but for a lower-case scheme and a lower-case ASCII host. */
  url: string;
  host: string;
  /** Everything after the host and port. */
  rest: string;
}

// Hermes's URL class knows no international domains, and re-encodes what a shop expects back unchanged.
// Browsers read a backslash as a slash and take the host from after the last @, so this does too.
const PARTS = /^(https?:\/\/)([^/\\?#\s]*@)?([^/\\?#\s:@]{1,253})(:\d{1,5})?([/\\?#]\S*)?$/i;
const ANY_SCHEME = /^[a-z][a-z\d+-]*:(?!\d)/i;

/** Null for anything but an http(s) address. One without a scheme needs a real domain ending, and gets https. */
export function parseWebAddress(text: string): WebAddress | null {
  const hasScheme = ANY_SCHEME.test(text);
  const [, scheme, user = '', name, port = '', rest = ''] =
    PARTS.exec(hasScheme ? text : `https://${text}`) ?? [];
  if (!scheme || !name) return null;

  const host = toASCII(name.normalize('NFKC').toLowerCase());
  const { hostname, domain, isIcann, isIp, publicSuffix } = parse(host);
  // ".example" is the ending that is reserved for sample documents.
  const hasRealEnding = isIcann || publicSuffix === 'example';
  const isValid = hasScheme
    ? Boolean(hostname && (domain ?? isIp))
    : Boolean(domain && hasRealEnding && !user);
  if (!isValid) return null;
  return { url: `${scheme.toLowerCase()}${user}${host}${port}${rest}`, host: host.replace(/\.$/, ''), rest };
}
