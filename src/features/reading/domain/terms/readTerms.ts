import type { CalendarDate } from '@/src/utils/calendar';

import { findPeriods } from '../fields/periods';
import { findReturnDays } from '../fields/returnDays';
import { findWarranty } from '../fields/warranty';
import type { Goods } from '../items/readGoods';
import type { Sheet } from '../Sheet';
import type { Finding } from '../TextReader';

export interface Terms {
  warrantyMonths?: Finding<number>;
  returnDays?: Finding<number>;
  /** For each item, the months of its own warranty, or null where the receipt's holds. */
  itemWarranties: (number | null)[];
}

export function readTerms({ lines, country }: Sheet, goods: Goods, purchaseDate?: CalendarDate): Terms {
  const periods = findPeriods(lines, purchaseDate, country);
  return {
    warrantyMonths: findWarranty(periods, goods.productItem?.cell.line),
    returnDays: findReturnDays(periods),
    itemWarranties: goods.items.map(() => null),
  };
}
