import { shopKey } from '@/src/shops/chains';
import { shopSiteAt } from '@/src/shops/shopSite';
import { parseWebAddress } from '@/src/shops/webAddress';

import { orderNumberIn } from './orderNumber';
import type { OrderLink } from './sharedLink';

/** What a receipt or a draft knows of its order. */
export interface KnownOrder {
  url: string | null;
  orderNumber: string | null;
  merchant: string | null;
}

const TRACKING = /^(?:utm_\w+|fbclid|gclid|msclkid|mc_[ce]id|igshid|srsltid|ref_)=/i;

/** The part of the host that every link to the same shop has. */
export function siteOf(url: string): string {
  const host = parseWebAddress(url)?.host ?? '';
  return shopSiteAt(host)?.domain ?? host.replace(/^www\./, '');
}

/** The same page, shared once from a mail and once from the browser, differs in its tracking and its "www.". */
function essenceOf(url: string): string {
  const [, path = '', query = '', fragment = ''] =
    /^(?:https?:\/\/)?(?:www\.)?([^?#]*)(?:\?([^#]*))?(?:#(.*))?$/i.exec(url) ?? [];
  const parameters = query.split('&').filter((parameter) => parameter && !TRACKING.test(parameter));
  return [path.replace(/\/$/, ''), parameters.sort().join('&'), fragment].join(' ');
}

/** The same page, or the same order number at the same shop. */
export function isSameOrder({ url, orderNumber, merchant }: KnownOrder, link: OrderLink): boolean {
  if (url && essenceOf(url) === essenceOf(link.url)) return true;
  if (!link.orderNumber) return false;
  const numbers = [orderNumber, url && orderNumberIn(parseWebAddress(url)?.rest ?? '')];
  if (!numbers.some((number) => number?.toLowerCase() === link.orderNumber?.toLowerCase())) return false;
  return url
    ? siteOf(url) === siteOf(link.url)
    : Boolean(merchant) && shopKey(merchant ?? '') === shopKey(link.merchant);
}
