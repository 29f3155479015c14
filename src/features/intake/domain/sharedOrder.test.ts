import { isSameOrder } from './sameOrder';
import { readSharedLink } from './sharedLink';
import { readOrder } from './sharedOrder';

const SHOP = 'https://www.lampen-muster.de';
const ORDER = `${SHOP}/bestellungen/88120`;
const BODY = 'Vielen Dank für Ihre Bestellung\nStehlampe Luna  89,90 €\nGesamtbetrag  94,80 €';

describe('a shared text', () => {
  test.each([ORDER, `« ${ORDER} »`, `Siehe ${ORDER}`])('%s is a bare link', (text) => {
    expect(readOrder(text)).toEqual({ link: expect.objectContaining({ url: ORDER }), isTitle: false });
  });

  test.each([
    [`Stehlampe Luna, weiß : Lampen-Muster.de: Wohnen\n${SHOP}/p/17`, 'Stehlampe Luna, weiß'],
    [`Check out this item! Floor lamp Luna | Lampen Muster ${SHOP}/p/17`, 'Floor lamp Luna'],
    [`Limited-time deal: Floor lamp Luna ${SHOP}/p/17`, 'Floor lamp Luna'],
    ['Akkuschrauber Vektor 12V-15', 'Akkuschrauber Vektor 12V-15'],
    [`Meine Bestellung ${SHOP}/p/17`, undefined],
    [`Dein Konto bei uns ${ORDER}`, undefined],
    [`Schau dir das an: ${SHOP}/p/17`, undefined],
  ])('the title %j is kept, and names the product %j', (text, product) => {
    expect(readOrder(text)).toMatchObject({ text, isTitle: true, product });
  });

  test('a confirmation is kept to be read, with the link to its order and no other', () => {
    const footer = `${SHOP}/newsletter/abmelden\n${SHOP}/impressum`;
    expect(readOrder(BODY)).toEqual({ text: BODY, isTitle: false });
    expect(readOrder(`${BODY}\n${footer}`).link).toBeUndefined();
    expect(readOrder(`${BODY}\n${footer}\n${ORDER}`).link.url).toBe(ORDER);
  });

  test.each([
    ['', 'no-link'],
    ['Rechnung.pdf', 'no-link'],
    ['tel:123', 'not-web'],
    ['Wort '.repeat(4001), 'too-long'],
  ])('text %# is refused', (text, refusal) => {
    expect(readOrder(text)).toEqual({ refusal });
  });
});

test.each([
  [{ url: 'http://lampen-muster.de/bestellungen/88120/?utm_source=mail' }, true],
  [{ url: 'https://konto.lampen-muster.de/status?order_id=88120' }, true],
  [{ url: `${SHOP}/konto`, orderNumber: '88120' }, true],
  [{ orderNumber: '88120', merchant: 'Lampen Muster GmbH' }, true],
  [{ url: `${SHOP}/bestellungen/88121` }, false],
  [{ url: 'https://www.radhaus-beispiel.de/bestellungen/88120' }, false],
  [{ orderNumber: '88120', merchant: 'Radhaus Beispiel' }, false],
])('%j is the order 88120 of Lampen Muster: %s', (known, isSame) => {
  expect(isSameOrder({ url: null, orderNumber: null, merchant: null, ...known }, readSharedLink(ORDER))).toBe(
    isSame,
  );
});
