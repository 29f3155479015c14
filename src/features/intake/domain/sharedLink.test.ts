import fc from 'fast-check';

import { readSharedLink } from './sharedLink';

const ORDER = 'https://www.lampen-muster.de/konto/bestellungen/88120';
const WRAPPED = encodeURIComponent(ORDER);

describe('finding the link', () => {
  it.each([
    `Meine Lampe, 1,5 m,${ORDER}`,
    `(siehe ${ORDER}).`,
    `„${ORDER}“`,
    `'${ORDER}'!`,
    `[Bestellung](${ORDER})`,
    `[${ORDER}](${ORDER})`,
    `<a href="${ORDER}">Bestellung</a>`,
    `*${ORDER}*`,
    `Da ist sie👉${ORDER}🎉`,
    `${ORDER}…`,
    `\u200e${ORDER}\u200b\r\n`,
    ORDER.replace('https://www.lampen-muster', 'HTTPS://WWW.Lampen-Muster'),
    `Bestellt: ${ORDER.replace('https://', '')}.`,
    `Hilfe: https://www.lampen-muster.de/hilfe Bestellung: ${ORDER} App: https://bit.ly/x1`,
    `otto.de war teurer ${ORDER}`,
  ])('in %j', (text) => {
    expect(readSharedLink(text)).toEqual({ url: ORDER, merchant: 'Lampen Muster', orderNumber: '88120' });
  });

  it.each([
    'https://shop.example.com/artikel/Lampe_(rot)',
    'https://shop.example.com/o?items[0]=1&token=ab-_',
    'https://shop.example.com/login?next=https://other.example.com/a',
    'http://shop.example.com:8080/#/orders?key=YQ==',
    "https://shop.example.com/l'été",
  ])('keeps %s as it is', (url) => {
    expect(readSharedLink(`Voilà : ${url}.`)).toMatchObject({ url });
  });

  it.each([
    ['', 'no-link'],
    ['Danke.Bis morgen', 'no-link'],
    ['Belege.zip', 'no-link'],
    ['info@lampen-muster.de', 'no-link'],
    ['https://', 'no-link'],
    ['tel:+4930123456', 'not-web'],
    ['ftp://www.lampen-muster.de/a.pdf', 'not-web'],
    ["javascript:open('https://www.lampen-muster.de')", 'not-web'],
    ['https://www.google.de/url?q=file%3A%2F%2F%2Fa.pdf', 'not-web'],
    [`${ORDER} ${'x'.repeat(20_000)}`, 'too-long'],
  ])('refuses %#', (text, refusal) => {
    expect(readSharedLink(text)).toEqual({ refusal });
  });

  it('gives a web link or a refusal for any text', () => {
    const pieces = fc.constantFrom(
      ...'https:// www. google.com /url?q= % xn-- . / @ ( ) : de \\'.split(' '),
      ' ',
    );
    const texts = fc.array(
      fc.oneof({ arbitrary: pieces, weight: 4 }, fc.string({ unit: 'binary', maxLength: 3 })),
    );
    fc.assert(
      fc.property(texts, (parts) => {
        const result = readSharedLink(parts.join(''));
        return 'refusal' in result || /^https?:\/\/\S+$/.test(result.url);
      }),
      { numRuns: 2000 },
    );
  });
});

describe('unwrapping', () => {
  it.each([
    `https://www.google.co.uk/url?sa=t&q=&url=${WRAPPED}`,
    `https://www.google.de/url?q=${ORDER}&amp;sa=D`,
    `https://www.google.com/amp/s/${ORDER.replace('https://', '')}`,
    `https://nam12.safelinks.protection.outlook.com/?url=${encodeURIComponent(`https://l.instagram.com/?u=${WRAPPED}`)}&data=1`,
    `https://deref-web.de/mail/client/x/dereferrer/?redirectUrl=${WRAPPED}`,
    `https://duckduckgo.com/l/?uddg=${WRAPPED}`,
    `https://www.youtube.com/redirect?event=video&q=${WRAPPED}`,
    `https://www.bing.com/ck/a?!&&p=1&u=a1${Buffer.from(ORDER).toString('base64url')}&ntb=1`,
    `https://r.search.yahoo.com/_ylt=A/RV=2/RU=${WRAPPED}/RK=2/RS=x`,
    `https://x1.r.eu-west-1.awstrack.me/L0/${WRAPPED}/1/abc`,
    `https://urldefense.com/v3/__${ORDER}__;!!abc$`,
    'https://urldefense.proofpoint.com/v2/url?u=https-3A__www.lampen-2Dmuster.de_konto_bestellungen_88120&d=1',
  ])('%s', (text) => {
    expect(readSharedLink(text)).toMatchObject({ url: ORDER, merchant: 'Lampen Muster' });
  });

  it.each([`https://google.com.example.com/url?q=${WRAPPED}`, `https://www.google.com/search?q=${WRAPPED}`])(
    'leaves %s alone',
    (url) => expect(readSharedLink(url)).toMatchObject({ url }),
  );
});

describe('the merchant', () => {
  it.each([
    ['amzn.to', 'Amazon'],
    ['www.amazon.com.tr', 'Amazon'],
    ['www.zalando.com.be', 'Zalando'],
    ['www.hoeffner.de', 'Höffner'],
    ['www.maisonsdumonde.com', 'Maisons du Monde'],
    ['click.news.tea-example.co.uk', 'Tea Example'],
    ['www.café-exemple.fr', 'Café Exemple'],
    ['tee-muster.myshopify.com', 'Tee Muster'],
    ['tee-muster.sumupstore.com', 'Tee Muster'],
    ['k3x9a1-7f.myshopify.com', ''],
    ['checkout.stripe.com', ''],
    ['u1.ct.sendgrid.net', ''],
    ['www.dhl.de', ''],
    ['192.0.2.1', ''],
    ['amazon.de.example.com', 'Example'],
    ['www.amazon.de@example.com', 'Example'],
    ['example.com\\@www.amazon.de', 'Example'],
    ['amazon-online.com', ''],
    ['amazon.myshopify.com', ''],
    ['amazon.top', 'amazon.top'],
    ['www.\u043etto.de', ''],
  ])('at %s is %j', (host, merchant) => {
    expect(readSharedLink(`https://${host}/x`)).toMatchObject({ merchant });
  });
});

test.each([
  ['/details?order_number=A-10023', 'A-10023'],
  ['/suivi?numeroCommande=FR778812', 'FR778812'],
  ['/#/orders/556677', '556677'],
  ['/sales/order/view/order_id/100234/', '100234'],
  ['/orders/9f86d081884c7d659a2feaa0c55ad015', undefined],
  ['/orders?order=price', undefined],
  ['/borders/12345', undefined],
])('the order number in %s is %s', (path, orderNumber) => {
  expect(readSharedLink(`https://www.example.com${path}`).orderNumber).toBe(orderNumber);
});
