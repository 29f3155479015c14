import { isSameOrder } from './sameOrder';
import { arrivalAt, isOwnCopy } from './share';

test.each([
  ['receiptkeeper://expo-sharing', 'share-sheet'],
  ['content://mail.example/attachment/7', { uris: ['content://mail.example/attachment/7'] }],
  ['receiptkeeper://receipt?id=1', null],
  ['receiptkeeper://share', null],
])('%s arrives as %j', (address, arrival) => {
  expect(arrivalAt(address)).toEqual(arrival);
});

test.each([
  ['file:///var/Containers/Shared/AppGroup/1A/Beleg%201.pdf', true],
  ['file:///var/App/Documents/Inbox/Beleg.pdf', true],
  ['file:///var/App/Documents/attachments/1.pdf', false],
  ['file:///var/App/Documents/Inbox/..%2FSQLite%2Freceipts.db', false],
  ['content://files.example/Documents/Inbox/Beleg.pdf', false],
])('%s may be removed after its import: %s', (uri, isCopy) => {
  expect(isOwnCopy(uri)).toBe(isCopy);
});

test.each([
  ['https://example.com/o/?b=2&a=1&utm_medium=mail', 'https://example.com/o?a=1&b=2', true],
  ['https://example.com/o?id=1', 'https://example.com/o?id=2', false],
  ['https://example.com/#/o/1', 'https://example.com/#/o/2', false],
])('%s and %s are one link: %s', (one, other, isSame) => {
  expect(isSameOrder({ url: one }, { url: other })).toBe(isSame);
});
