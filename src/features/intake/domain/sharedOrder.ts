import { nameKey } from '@/src/shops/nameKey';
import { cleanText } from '@/src/utils/cleanText';

import { mentionsOrder } from './orderNumber';
import { readSharedLink, type LinkRefusal, type OrderLink } from './sharedLink';

/** What a shared or pasted text comes to. It has a link, a text, or both. */
export interface Order {
  link?: OrderLink;
  /** To keep as the receipt's original. A bare link has none. */
  text?: string;
  /** The text is one line without a price, such as a page's title. It holds nothing for the reader. */
  isTitle: boolean;
  product?: string;
}

const LEAST_WORDS = 2;
const LONGEST_TITLE = 250;
const PRICE_OR_DATE = /\d[.,]\d\d(?!\d)|[€£$] ?\d|\d ?[€£]|\d{4}-\d\d-\d\d|\d\/\d\d?\/\d{4}/;
const LINK = /(?:https?:\/\/|www\.)\S+|\b[\w-]{1,63}\.[a-z]{2,24}\/\S*/gi;
// "Check this out! …" and "Today's deal: …" are the sharing app's words.
const LEAD_IN = /^(?:[^!?]*[!?]|(?:[^\s:]+ ){0,3}[^\s:]+:) /;
const TITLE_BREAK = / ?[|:] | [-–—] /;

/** The part of a page's title before it names the shop. */
function productIn(title: string, link?: OrderLink): string | undefined {
  if (mentionsOrder(title) || (link && (link.orderNumber || mentionsOrder(link.url)))) return undefined;
  const shop = nameKey(link?.merchant ?? '');
  const parts = title.replace(LEAD_IN, '').split(TITLE_BREAK);
  const shopAt = parts.findIndex((part, index) => index > 0 && shop !== '' && nameKey(part).startsWith(shop));
  const product = (shopAt < 0 ? parts : parts.slice(0, shopAt)).join(' – ').replace(/[\s,;]+$/, '');
  return /[!?:.]$/.test(product) || !product.includes(' ') ? undefined : product;
}

export function readOrder(shared: string): Order | { refusal: LinkRefusal } {
  const found = readSharedLink(shared);
  if ('refusal' in found && found.refusal === 'too-long') return found;
  const link = 'refusal' in found ? undefined : found;
  const text = cleanText(shared);
  const words = text.replace(LINK, ' ').trim();
  const wordCount = words.split(/\s+/).filter((word) => /[\wÀ-ɏ]/.test(word)).length;
  if (wordCount < LEAST_WORDS) return 'refusal' in found ? found : { link, isTitle: false };

  const isTitle = words.length <= LONGEST_TITLE && !words.includes('\n') && !PRICE_OR_DATE.test(words);
  if (isTitle) return { link, text, isTitle, product: productIn(words.replace(/\s+/g, ' '), link) };
  // The other links of a mail lead to the shop's front page or out of its newsletter.
  const isOnlyLink = (text.match(LINK)?.length ?? 0) === 1 && words.length <= LONGEST_TITLE;
  return {
    link: link && (isOnlyLink || link.orderNumber || mentionsOrder(link.url)) ? link : undefined,
    text,
    isTitle,
  };
}
