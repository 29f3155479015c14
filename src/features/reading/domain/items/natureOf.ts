import type { Sheet } from '../Sheet';
import type { Purchase } from '../TextReader';
import type { Goods } from './readGoods';

export function natureOf(
  _sheet: Sheet,
  _goods: Goods,
  _merchant?: string,
): Pick<Purchase, 'consumable' | 'goods'> {
  return { consumable: false };
}
