import { extractReceipt } from './extractReceipt';
import { pagesFromPlainText } from './plainText';
import { readText, TODAY } from './testing/read';

const invoice = (number, total, title = 'Rechnung') =>
  `Werkstatt Lind\n${title} Nr. ${number} vom 04.03.2025\nErsatzteil  ${total}\nGesamtbetrag  ${total}`;
const extract = (...pages) => extractReceipt(pagesFromPlainText(pages.join('\f')), { today: TODAY });
const totals = (...pages) => extract(...pages).invoices.map(({ fields }) => fields.amount?.value);

describe('several invoices', () => {
  it('acceptance check 3: invoices of 12.50 and 30.00 are found and summed to 42.50', () => {
    expect(extract(invoice('R-101', '12,50 €'), invoice('R-102', '30,00 €'))).toMatchObject({
      invoiceCount: 2,
      fields: { amount: { value: 4250, doubtful: false } },
      invoices: [
        { fields: { amount: { value: 1250 }, currency: { value: 'EUR' } }, number: 'R-101', firstPage: 0 },
        { fields: { amount: { value: 3000 }, currency: { value: 'EUR' } }, number: 'R-102', firstPage: 1 },
      ],
    });
  });

  it('counts equal totals under different numbers twice', () => {
    expect(totals(invoice('R-101', '12,50'), invoice('R-102', '12,50'))).toEqual([1250, 1250]);
  });

  it('counts a copy once, wherever it stands', () => {
    expect(totals(invoice('R-101', '12,50'), invoice('R-102', '30,00'), invoice('R-101', '12,50'))).toEqual([
      1250, 3000,
    ]);
  });

  it('starts an invoice at a page with a total of its own', () => {
    expect(totals('Kiosk\nHeft 2,00\nSumme 2,00', 'Kiosk\nStift 3,00\nSumme 3,00')).toEqual([200, 300]);
  });

  it('marks the sum of a marketplace’s invoices from different sellers', () => {
    const soldBy = (seller, number) =>
      `eBay\nVerkauft von: ${seller}\nRechnung Nr. ${number}\nDatum 04.03.2025\nKabel  5,00\nGesamtbetrag  5,00`;
    const amountOf = (other) =>
      extract(soldBy('Optik Rehwald', 'R-101'), soldBy(other, 'R-102')).fields.amount;

    expect(amountOf('Optik Rehwald')).toMatchObject({ value: 1000, doubtful: false });
    expect(amountOf('Foto Linse')).toMatchObject({ value: 1000, doubtful: true });
  });

  it('follows a carry-over', () => {
    const first = 'Werkstatt Lind\nReifen  80,00\nSumme  80,00\nÜbertrag  80,00';
    expect(totals(first, 'Übertrag  80,00\nMontage  20,00\nGesamtbetrag  100,00')).toEqual([10000]);
  });

  it('takes a card slip for part of the receipt before it', () => {
    expect(
      totals('Bistro\nMenü 18,00\nSumme 18,00', 'Kundenbeleg\nBetrag 18,00\nTrinkgeld 2,00\nGesamt 20,00'),
    ).toEqual([1800]);
  });

  it('takes a sum of savings on the next page for no purchase', () => {
    const savings = 'Ihre Ersparnis heute\nCoupon  1,00\nWochenaktion  0,50\nSumme  1,50';
    expect(totals('Markt\nKaffee 8,00\nSumme 8,00\nBar 8,00', savings)).toEqual([800]);
  });

  it('does not add a credit note', () => {
    expect(totals(invoice('R-101', '12,50'), invoice('G-7', '5,00', 'Gutschrift'))).toEqual([1250]);
  });

  it('takes no amount from a credit note that stands alone', () => {
    const { fields, looksLike } = extract(invoice('G-7', '5,00', 'Gutschrift'));
    expect([fields.amount, looksLike]).toEqual([undefined, 'refund']);
  });

  it('takes a credit note that the small print mentions for none', () => {
    expect(totals('Jouets Brun\nPuzzle  12,00\nTotal TTC  12,00\nAvoir valable 1 an.')).toEqual([1200]);
  });

  it('leaves out a shared page title once the invoice is there', () => {
    const title = 'Sony Kopfhörer XM5\nhttps://a.example/p/17';
    expect(extract(title, invoice('R-101', '12,50')).fields.merchant.value).toBe('Werkstatt Lind');
  });

  it('lists other currencies without adding them', () => {
    expect(extract(invoice('R-101', '12,50 EUR'), invoice('R-102', '30.00 CHF'))).toMatchObject({
      fields: { amount: { value: 1250, doubtful: true }, currency: { value: 'EUR' } },
      invoices: [
        { fields: { currency: { value: 'EUR' } } },
        { fields: { amount: { value: 3000 }, currency: { value: 'CHF' } } },
      ],
    });
  });

  it('joins overlapping shots of one long slip', () => {
    const rows = [
      'Markt Süd',
      'Brot 3,10',
      'Honig 6,40',
      'Tee 2,20',
      'Reis 1,30',
      'Summe 13,00',
      'Bar 13,00',
      '04.03.2025',
    ];
    const shots = [rows.slice(0, 4), rows.slice(2, 7), rows.slice(4)].map((shot) => shot.join('\n'));
    expect(readText(shots.join('\f'))).toMatchObject({
      invoiceCount: 1,
      amount: '13.00',
      product: 'Honig',
      date: '2025-03-04',
      doubtful: [],
    });
  });
});

describe('embedded invoice data', () => {
  const xml = (total) => `<rsm:CrossIndustryInvoice xmlns:rsm="r" xmlns:ram="a" xmlns:udt="u">
    <rsm:ExchangedDocument><ram:IssueDateTime><udt:DateTimeString>20250304</udt:DateTimeString></ram:IssueDateTime></rsm:ExchangedDocument>
    <ram:SellerTradeParty><ram:Name>Second Works Ltd</ram:Name></ram:SellerTradeParty>
    <ram:InvoiceCurrencyCode>EUR</ram:InvoiceCurrencyCode><ram:GrandTotalAmount>${total}</ram:GrandTotalAmount>
  </rsm:CrossIndustryInvoice>`;
  const page = 'First Buyers Ltd\nSecond Works Ltd\n03/04/2025\nAlpha 70.00\nBeta 119.00\nGamma 300.00';

  it('settles what the page leaves open', () => {
    expect(readText(page, { embeddedXml: [xml('119.00')] })).toMatchObject({
      merchant: 'Second Works',
      amount: '119.00',
      currency: 'EUR',
      date: '2025-03-04',
      doubtful: [],
    });
  });

  it('is ignored where the page prints something else', () => {
    expect(readText(`${page}\nTotal 489.00`, { embeddedXml: [xml('488.99')] }).amount).toBe('489.00');
  });

  it.each(['', '<a><b></a>', '<!DOCTYPE', xml('much')])('is ignored where it is broken', (broken) => {
    expect(readText(`${page}\nTotal 489.00`, { embeddedXml: [broken] }).amount).toBe('489.00');
  });
});
