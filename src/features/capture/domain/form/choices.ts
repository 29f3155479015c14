import { splitTypedAmount } from '@/src/utils/money';
import type { ReceiptItem, SellerDetails } from '@/src/utils/receiptParts';

import type { DraftInput } from '../draft';
import { valueOf, type FieldName, type FormTexts } from '../receiptForm';
import type { FormState } from './FormState';
import { sumOfCounted } from './tally';

/** Something that the user does to the form as it stands. */
export type Choice = (input: DraftInput, form: FormState) => DraftInput;

const withTyped = (input: DraftInput, texts: Partial<FormTexts>): DraftInput => ({
  ...input,
  typed: { ...input.typed, ...texts },
});

function untyped(input: DraftInput, names: FieldName[]): DraftInput {
  const typed = { ...input.typed };
  for (const name of names) delete typed[name];
  return { ...input, typed };
}

/** An amount and its currency never contradict each other: the one entered last holds. */
export function entering(name: FieldName, text: string): Choice {
  return (input, { texts }) => {
    const entered = { ...texts, [name]: text };
    const changes: Partial<FormTexts> = { [name]: text };
    const { figure = '', currencies = [] } = splitTypedAmount(entered.amount) ?? {};
    if (currencies.length > 0 && !currencies.includes(entered.currency)) {
      if (name === 'amount') changes.currency = currencies[0];
      if (name === 'currency') changes.amount = figure.replace('€', ',');
    }
    return withTyped(name === 'returnDays' ? { ...input, fromDelivery: false } : input, changes);
  };
}

export function confirming(name: FieldName): Choice {
  return (input, { texts }) => ({ ...input, confirmed: { ...input.confirmed, [name]: texts[name] } });
}

/** Takes an invoice into the sum or out of it. Taking one in another currency leaves out the others. */
export function togglingInvoice(index: number): Choice {
  return (input, { subTotals, texts }) => {
    const chosen = subTotals[index];
    if (!chosen) return input;
    const current = subTotals.find(({ leftOut, currency }) => !leftOut && currency)?.currency;
    const switches = chosen.leftOut && current !== undefined && (chosen.currency ?? current) !== current;
    const staysOut = subTotals.filter((part) =>
      part === chosen ? !part.leftOut : switches ? part.currency !== chosen.currency : part.leftOut,
    );
    // Unticking the last one leaves those in the other currency, or else is refused.
    const others = subTotals.filter((part) => (part.currency ?? current) === current);
    const leftOut = staysOut.length < subTotals.length ? staysOut : others;
    if (leftOut.length === subTotals.length) return input;

    const isSum = valueOf('amount', texts.amount) === sumOfCounted(subTotals);
    const leavesCurrency = (switches || leftOut === others) && texts.currency === current;
    const released: FieldName[] = [
      ...(isSum ? ['amount' as const] : []),
      ...(leavesCurrency ? ['currency' as const] : []),
    ];
    return { ...untyped(input, released), leftOut };
  };
}

export function tickingDetail(name: keyof SellerDetails, ticked: boolean): Choice {
  return (input) => ({ ...input, details: { ...input.details, [name]: ticked } });
}

export function correctingOthers(correctsOthers: boolean): Choice {
  return (input) => ({ ...input, correctsOthers });
}

export function countingFromDelivery(fromDelivery: boolean): Choice {
  return (input) => ({ ...input, fromDelivery });
}

/** Replaces the item at `index`, adds one after the last, or with null removes it. The product follows its item. */
export function puttingItem(index: number, item: ReceiptItem | null): Choice {
  return (input, { items, texts }) => {
    const changed = [...items.slice(0, index), ...(item ? [item] : []), ...items.slice(index + 1)];
    const renamesProduct = item && items[index]?.name === texts.product && item.name !== texts.product;
    return withTyped({ ...input, items: changed }, renamesProduct ? { product: item.name } : {});
  };
}

export const droppingDeadlines: Choice = (input) =>
  withTyped(
    { ...input, fromDelivery: false },
    { returnDays: '0', mfrWarrantyMonths: '', statutoryMonths: '0' },
  );

/** The usual periods count as typed, so that the merchant's next receipt of the kind is not asked again. */
export function keepingDeadlines(defaults: { returnDays: number; statutoryMonths: number }): Choice {
  return (input, { fields }) =>
    withTyped(
      { ...input, fromDelivery: false },
      {
        statutoryMonths: String(defaults.statutoryMonths),
        returnDays:
          fields.returnDays.text === '0' && fields.returnDays.origin !== 'read'
            ? String(defaults.returnDays)
            : fields.returnDays.text,
      },
    );
}
