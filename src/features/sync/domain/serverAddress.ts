export type TypedAddress = { address: string } | { problem: 'invalid' | 'needs-https' };

const PRIVATE_IPV4 = /^(?:(?:10|127)\.\d+|192\.168|172\.(?:1[6-9]|2\d|3[01]))\.\d+\.\d+$/;
const PRIVATE_IPV6 = /^\[(?:::1\]|f[cd][0-9a-f]{2}:|fe[89ab][0-9a-f]:)/;
// The names that iOS, too, counts as local: a single label, or one under .local.
const LOCAL_NAME = /^[a-z0-9_-]+$|\.local$/;

function isOnLocalNetwork(host: string): boolean {
  return [PRIVATE_IPV4, PRIVATE_IPV6, LOCAL_NAME].some((pattern) => pattern.test(host));
}

function toUrl(text: string): URL | null {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

/** Reads a server's address as people type it. With no scheme it is http at home and https elsewhere. */
export function parseServerAddress(typed: string): TypedAddress {
  const text = typed.trim();
  const hasScheme = /^[a-z][a-z0-9+.-]*:\/|^https?:/i.test(text);
  const url = /\s/.test(text) ? null : toUrl(hasScheme ? text : `https://${text}`);
  if (!url || !/^https?:$/.test(url.protocol) || url.username || url.password) return { problem: 'invalid' };

  const local = isOnLocalNetwork(url.hostname);
  if (!hasScheme && local) return parseServerAddress(`http://${text}`);
  if (url.protocol === 'http:' && !local) return { problem: 'needs-https' };
  return {
    address:
      url.origin +
      url.pathname
        .split('/')
        .filter(Boolean)
        .map((part) => `/${part}`)
        .join(''),
  };
}
