const TRACKING = /^(?:utm_\w+|fbclid|gclid|msclkid|mc_[ce]id|igshid|srsltid|ref_)=/i;

/** The part that every form of a link begins with. */
export function linkStem(url: string): string {
  return url.replace(/[?#].*/, '').replace(/\/$/, '');
}

function essenceOf(url: string): string {
  const [, query = '', fragment = ''] = /^[^?#]*(?:\?([^#]*))?(?:#(.*))?$/.exec(url) ?? [];
  const parameters = query.split('&').filter((parameter) => parameter && !TRACKING.test(parameter));
  return [linkStem(url), parameters.sort().join('&'), fragment].join(' ');
}

/** The same order, shared once from a mail and once from the browser, differs only in its tracking. */
export function isSameLink(one: string, other: string): boolean {
  return essenceOf(one) === essenceOf(other);
}
