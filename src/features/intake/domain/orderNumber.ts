import { decoded, queryValues } from './queryValues';

const ORDER_WORD = 'orders?|purchases?|bestellung(?:en)?|bestell|auftrag|commandes?';
const ORDER_PARAMETER = new RegExp(
  `^(?:(?:${ORDER_WORD})s?[_-]?(?:id|no|nr|num|number|nummer|code|ref|reference)?|(?:num|numero|ref)[_-]?commande)$`,
);
const ORDER_SEGMENT = new RegExp(`(?:^|[_-]|view|my)(?:${ORDER_WORD})(?:$|[_-]|detail|status)`, 'i');
const DETAIL_SEGMENT = /^(?:details?|view|show|status|track|order_id|id)$/i;

/** Long or mixed-case values are access tokens and internal ids, which no invoice prints. */
const looksLikeNumber = (value: string): boolean =>
  /^[A-Za-z\d][A-Za-z\d-]{3,23}$/.test(value) && /\d{3}/.test(value) && !/[a-z].*[A-Z\d].*[a-z]/.test(value);

function numberInPath(path: string): string | undefined {
  const segments = path.split('/').filter((segment) => !DETAIL_SEGMENT.test(segment));
  return segments
    .map((segment) => decoded(segment) ?? '')
    .find((segment, index) => ORDER_SEGMENT.test(segments[index - 1] ?? '') && looksLikeNumber(segment));
}

/** `rest` is what follows a link's host. */
export function orderNumberIn(rest: string): string | undefined {
  const named = queryValues(rest).find(
    ([name, value]) => ORDER_PARAMETER.test(name) && looksLikeNumber(value),
  );
  return named?.[1] ?? numberInPath(rest.replace(/\?[^#]*/, ''));
}

export function mentionsOrder(rest: string): boolean {
  return /order|purchase|bestell|auftrag|commande|invoice|rechnung|facture|receipt/i.test(rest);
}
