import { marketplaceSaleOf } from './marketplaceSale';

const LINK = 'https://www.ebay.de/itm/1';
const saleOf = (merchantName, evidence, orderUrl = null) =>
  marketplaceSaleOf({ merchantName, seller: evidence && { details: {}, ...evidence }, orderUrl });

test.each([
  ['eBay', { printedName: 'Fotoladen Linse' }, null],
  ['Fotoladen Linse', { marketplace: 'eBay' }, null],
  ['Fotoladen Linse', null, LINK],
])('an order filed under %s with %j and %s names both parties', (...receipt) => {
  expect(saleOf(...receipt)).toEqual({ marketplace: 'eBay', seller: 'Fotoladen Linse' });
});

test.each([
  ['eBay', null, LINK],
  ['Amazon', { printedName: 'Amazon EU S.à r.l.' }, null],
  ['eBay', { printedName: 'PayPal' }, LINK],
  ['eBay', { printedName: 'Rechnung' }, LINK],
  ['Fotoladen Linse', { printedName: 'Fotoladen Lnse' }, 'https://fotoladen-linse.de/1'],
  [null, { marketplace: 'eBay' }, LINK],
])('an order filed under %s with %j and %s has only one', (...receipt) => {
  expect(saleOf(...receipt)).toBeNull();
});
