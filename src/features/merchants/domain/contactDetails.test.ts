import { callLink } from './contactLinks';
import { initialsOf, underLetters } from './directory';
import { merchantForm } from './merchantForm';

test.each([
  ['(030) 231 250-00', 'tel:03023125000'],
  ['(+33) 1.99.00.12.34', 'tel:+33199001234'],
  ['0044 (0)20 7946 0000', 'tel:00442079460000'],
  ['(0)341 556677', 'tel:0341556677'],
  ['+1 202-555-0100 ext. 12', 'tel:+12025550100,12'],
])('%s is dialled as %s', (phone, link) => {
  expect(callLink(phone)).toBe(link);
});

describe('the merchant form', () => {
  const parse = (texts) =>
    merchantForm.safeParse({ name: 'Muster', address: '', phone: '', email: '', website: '', ...texts });

  it.each([
    ['phone', '\u202a+49 341 556677\u202c', '+49 341 556677'],
    ['phone', '3949', '3949'],
    ['email', 'mailto:büro@möbel.example.de ', 'büro@möbel.example.de'],
    ['website', 'Example.com/shop', 'Example.com/shop'],
    ['address', ' \n', null],
  ])('takes the %s %j', (field, text, value) => {
    expect(parse({ [field]: text }).data[field]).toBe(value);
  });

  it.each([
    ['phone', 'call me', 'phone'],
    ['phone', '*#06#', 'phone'],
    ['email', 'a@example.com, b@example.com', 'email'],
    ['website', 'javascript:alert(1)', 'website'],
    ['website', 'info@example.com', 'website'],
    ['name', 'x'.repeat(201), 'tooLong'],
  ])('refuses the %s of case %#', (field, text, problem) => {
    expect(parse({ [field]: text }).error.issues).toMatchObject([{ path: [field], message: problem }]);
  });
});

test.each([
  ['MediaMarkt', 'MM'],
  ['Muster GmbH & Co. KG', 'M'],
  ['Électro du Centre', 'EC'],
  ['eBay', 'E'],
  ['???', '#'],
])('the initials of %s are %s', (name, initials) => {
  expect(initialsOf(name)).toBe(initials);
});

test('a long list gets each letter once, also where other names sort on both sides of the alphabet', () => {
  const rows = ['1a', ...Array(30).fill('aldi'), 'obi', '無印'].map((nameFolded) => ({ nameFolded }));
  expect(underLetters(rows).filter((entry) => typeof entry === 'string')).toEqual(['#', 'A', 'O']);
});
