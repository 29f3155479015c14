import { CURRENCIES, currenciesMarkedBy } from '@/src/utils/currencies';
import { fold } from '@/src/utils/folding';

export type NamedCurrency = { code: string; name: string };

/** Hermes has no `Intl.DisplayNames`, so each name is taken from "1 Swiss franc". */
export function namedCurrencies(tag: string): NamedCurrency[] {
  return [...CURRENCIES].sort().map((code) => {
    const spelled = new Intl.NumberFormat(tag, {
      style: 'currency',
      currency: code,
      currencyDisplay: 'name',
      minimumFractionDigits: 0,
      maximumFractionDigits: 0,
    }).format(1);
    const name = spelled.replace('1', '').trim();
    return { code, name: name === code ? '' : name.charAt(0).toUpperCase() + name.slice(1) };
  });
}

/** The currencies that match a search by code, sign or name: those in `first` in that order, then the others. */
export function currencyChoices(
  all: readonly NamedCurrency[],
  first: readonly string[],
  search: string,
): { likely: NamedCurrency[]; others: NamedCurrency[] } {
  const wanted = fold(search);
  const marked = currenciesMarkedBy(search.trim());
  const matching = all.filter(
    ({ code, name }) => marked.includes(code) || fold(`${code} ${name}`).includes(wanted),
  );
  const likely = [...new Set([...marked, ...first])].flatMap((code) =>
    matching.filter((one) => one.code === code),
  );
  return { likely, others: matching.filter((one) => !likely.includes(one)) };
}
