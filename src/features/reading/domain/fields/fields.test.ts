import { extractReceipt } from '../extractReceipt';
import { pagesFromPlainText } from '../plainText';
import { readPages, readText, TODAY } from '../testing/read';

const slip = (...lines) => readText(['Laden Nord', ...lines].join('\n'));
const fieldsOf = (text) => extractReceipt(pagesFromPlainText(text), { today: TODAY }).fields;

describe('amount', () => {
  it.each([
    ['Summe 2.480,15 €', '2480.15'],
    ['Total TTC 2\u202f480,15 €', '2480.15'],
    ['Total CHF 2’480.15', '2480.15'],
    ['Total $2,480.15', '2480.15'],
    ['Total $1,100', '1100.00'],
    ['Endbetrag 799,--', '799.00'],
    ['Total Fr. 45.–', '45.00'],
    ['TOTAL 12€90', '12.90'],
    ['TOTAL .99', '0.99'],
    ['Total........17.20', '17.20'],
    ['G E S A M T   17,20', '17.20'],
    ['Tota1 3l,OO', '31.00'],
    ['SUNME 12, 99', '12.99'],
    ['Total S8.98', '8.98'],
    ['Total TVA comprise 8,98', '8.98'],
    ['Gesamtbhetrag\t12,99', '12.99'],
  ])('reads %s', (line, amount) => {
    expect(slip('Ware 0,50', line).amount).toBe(amount);
  });

  it.each([
    'Total savings 80.00',
    'Total HT 80,00',
    'Summe MwSt 80,00',
    'Gegeben 80,00',
    'Übertrag 80,00',
    'Previous balance 80.00',
    'Capital social 80 000,00 €',
  ])('takes "%s" for no total', (line) => {
    expect(slip(line, 'Total 20,00').amount).toBe('20.00');
  });

  it.each([
    [['Total $61.00'], '61.00'],
    [['Shipping $4.90', 'Order total $65.90'], '65.90'],
    [['Subtotal $61.00', 'Tax $4.88', 'Total $65.88'], '65.88'],
  ])('looks past a total under each item to %j', (end, amount) => {
    expect(slip('Lamp', 'Total: $49.00', 'Cable', 'Total: $12.00', ...end).amount).toBe(amount);
  });

  it('takes the largest of several totals that nothing else tells apart', () => {
    expect(slip('Summe 10,00', 'Summe 25,00').amount).toBe('25.00');
    expect(slip('Total 25,00', 'Total 10,00').amount).toBe('25.00');
  });

  it('falls back on the largest amount, and doubts it', () => {
    const { amount } = fieldsOf('Laden Nord\nLampe 19,00\nKabel 4,50');
    expect(amount).toMatchObject({ value: 1900, doubtful: true });
  });

  it('works out a total that is unreadable from cash and change', () => {
    expect(slip('Summe ##', 'Bar 50,00', 'Rückgeld 12,40')).toMatchObject({
      amount: '37.60',
      doubtful: expect.arrayContaining(['amount']),
    });
  });

  it('doubts a total that the items miss by one digit', () => {
    expect(slip('Lampe 19,00', 'Kabel 4,50', 'Summe 28,50').doubtful).toContain('amount');
    expect(slip('Lampe 19,00', 'Kabel 4,50', 'Summe 23,50').doubtful).not.toContain('amount');
  });

  it('tells where it stands and what else it could be', () => {
    const { amount } = fieldsOf('Laden Nord\nZwischensumme  30,00\nSumme  25,00');
    expect(amount).toMatchObject({
      value: 2500,
      runnersUp: [3000],
      place: { page: 0, frame: { left: 70, top: 40 } },
    });
  });
});

describe('date', () => {
  it('acceptance check 11: "12 mars 2024" is read as 2024-03-12', () => {
    expect(readText('Maison Test\n12 mars 2024\nTotal 1 234,50 €')).toMatchObject({
      date: '2024-03-12',
      amount: '1234.50',
    });
  });

  it.each([
    '4.3.2025',
    '04.03.25 18:20',
    '04.03.2518:20',
    '04. 03. 2025',
    'O4.O3.2O25',
    '2025-03-04T18:20:00Z',
    '4. März 2025',
    '04-MRZ-25',
    "4 Mar'25",
    'March 4th, 2025',
    '4th of March 2025',
    'mardi 4 mars 2025',
    '4.03 25 18:20',
    '4 Narch 2025',
    '4. Maerr 2025',
  ])('reads %s', (line) => {
    expect(slip(line).date).toBe('2025-03-04');
  });

  it.each([
    ['Austin, TX 78701', '2025-03-04'],
    ['Leeds LS2 7AB', '2025-04-03'],
    ['Merci de votre visite', '2025-04-03'],
    ['Valid until 12/31/2025', '2025-03-04'],
  ])('takes the order of 03/04/2025 from "%s"', (line, date) => {
    const read = slip(line, '03/04/2025 10:00');
    expect(read.date).toBe(date);
    expect(read.doubtful).not.toContain('date');
  });

  it('doubts an order that nothing settles, and offers the other', () => {
    expect(fieldsOf('Corner Shop\n03/04/2025').date).toMatchObject({
      doubtful: true,
      runnersUp: ['2025-03-04'],
    });
  });

  it('offers the other day where a date is printed again with another digit', () => {
    expect(fieldsOf('Laden Nord\nDatum 04.03.2025 10:00\n09.03.2025 10:01').date).toMatchObject({
      value: '2025-03-04',
      runnersUp: ['2025-03-09'],
    });
  });

  it('takes a span of delivery days under its caption for no purchase', () => {
    const read = slip(
      'Voraussichtliche Lieferung',
      'Mo., 26.01.2026 - Mi., 28.01.2026',
      'Bestelldatum',
      '22.01.2026',
    );
    expect(read.date).toBe('2026-01-22');
    expect(read.doubtful).not.toContain('date');
  });

  it('does not doubt an invoice date beside another order date', () => {
    expect(slip('Bestelldatum: 01.03.2025', 'Rechnungsdatum: 04.03.2025').doubtful).not.toContain('date');
  });

  it('takes the time of printing for the last possible day, not for the purchase', () => {
    expect(readText('20.06.25, 09:30   Invoice\n10/2/25\nAustin, TX 78701\nTotal $5.00').date).toBe(
      '2025-02-10',
    );
  });

  it.each(['01.07.2026', '31.02.2025', 'Version 1.2.3'])('rejects %s', (line) => {
    expect(slip(line).date).toBeUndefined();
  });
});

describe('warranty and returns', () => {
  it.each([
    ['2 Jahre Garantie', 24],
    ['Garantiezeit: 18 Monate', 18],
    ['mit dreijähriger Garantie', 36],
    ['garantie 24 mois', 24],
    ['3 Jahre Garantle', 36],
    ['1 year warrenty', 12],
    ['Garanti cinq ans', 60],
    ['two (2) year limited warranty', 24],
    ['90-day warranty', 3],
    ['25 year guarantee', 120],
    ['Garantie bis 04.03.2028', 36],
    ['Gewährleistung 24 Monate, Garantie 36 Monate', 36],
    ['Es gilt eine Garantie\ndes Herstellers für die Dauer\nvon 3 Jahren.', 36],
    ['Garantie 2 J.', 24],
    ['2 Jahre Gewährleistung', undefined],
    ['Garanti 2 ans (garantie légale)', undefined],
    ['Whisky 12 Jahre  39,00\nBon gilt als Garantie', undefined],
    ['2 ans de garantie légale', undefined],
    ['Optional: 5 Jahre Garantie', undefined],
    ['30 day money-back guarantee', undefined],
  ])('reads the warranty of "%s"', (line, months) => {
    expect(slip('04.03.2025', line).warrantyMonths).toBe(months);
  });

  it.each([
    ['Umtausch innerhalb von zwei Wochen', 14],
    ['14-tägiges Widerrufsrecht', 14],
    ['Satisfait ou remboursé pendant 30 jours', 30],
    ['30 day money-back guarantee', 30],
    ['Échange sous 30j', 30],
    ['Zahlbar innerhalb von 14 Tagen', undefined],
    ['Open 7 days a week\nNo refunds without receipt', undefined],
    ['Refunds are processed within 5 days', undefined],
  ])('reads the return period of "%s"', (line, days) => {
    expect(slip(line).returnDays).toBe(days);
  });
});

describe('order number', () => {
  it.each([
    ['Deine Bestellnummer lautet 3456789012', '3456789012'],
    ['Your order number is W-5521', 'W-5521'],
    ['Ma commande\nN° 9XK2LM4PQ', '9XK2LM4PQ'],
    ['N° de commande  MO-2291', 'MO-2291'],
    ['Rechnungsnummer 260311\nBestellnummer 90417', '90417'],
  ])('reads %s', (line, number) => {
    expect(slip(line).orderNumber).toBe(number);
  });
});

describe('seller', () => {
  const detailsOf = (...lines) =>
    slip('Ringstr. 4, 04109 Leipzig', 'USt-IdNr. DE000111222', ...lines, 'Summe 5,00');

  it.each([
    ['Tel. 0341 2684662', '0341 2684662'],
    ['Tel. 02 21', undefined],
    ['AIDPara 0341268466', undefined],
    ['Ihre Telefonnummer\n0171 2684662', undefined],
  ])('takes the phone of "%s"', (line, phone) => {
    expect(detailsOf(line).phone).toBe(phone);
  });

  it('joins a street and the number that a wide gap parts from it', () => {
    expect(slip('Im Erlengrund     136, 51061 Köln').address).toBe('Im Erlengrund 136, 51061 Köln');
  });

  it('mends a domain that OCR misread by the name on the page', () => {
    const [page] = pagesFromPlainText('MONOPRIX\nMONOPRIX vous remercie\nTotal TTC 5,00\nwww.manoprix.fr');
    expect(readPages([{ ...page, source: 'ocr' }]).website).toBe('www.monoprix.fr');
  });

  it.each([
    ['E-Mail: velo.amselegmx.de', 'velo.amsel@gmx.de'],
    ['Enail : infocvelo-amsel.de', undefined],
  ])('takes no website from "%s", whose @ OCR misread', (line, email) => {
    const [page] = pagesFromPlainText(`Velo Amsel\nRingstr. 4, 04109 Leipzig\n${line}\nSumme 5,00`);
    const read = readPages([{ ...page, source: 'ocr' }]);
    expect([read.email, read.website]).toEqual([email, undefined]);
  });

  it("knows a brand's host that OCR read with digits", () => {
    const [page] = pagesFromPlainText('Mill Road\nVisit 1id1.co.uk\nTotal 5.00');
    expect(readPages([{ ...page, source: 'ocr' }])).toMatchObject({
      merchant: 'Lidl',
      website: 'lidl.co.uk',
    });
  });

  it('takes no article numbers for an address', () => {
    const rows = ['41207 Landwein rot 2      4,99', '41208 Landwein Weiss      4,99', 'Summe      9,98'];
    expect(slip(...rows).address).toBeUndefined();
  });
});

describe('merchant', () => {
  it('prefers a saved merchant to another name, but never respells one', () => {
    const known = { knownMerchants: ['Eisenwaren Krüger', 'Bäckerei Meier'] };
    expect(readText('Stadtpassage\nEisenwaren Krüger\nSumme 5,00', known).merchant).toBe('Eisenwaren Krüger');
    expect(readText('Bäckerei Maier\nSumme 5,00', known).merchant).toBe('Bäckerei Maier');
  });

  it('restores the accents that OCR lost, and adds none to exact text', () => {
    const seen = (text) =>
      readPages([{ ...pagesFromPlainText(`${text}\nTotal TTC 5,00\nMerci`)[0], source: 'ocr' }]);
    expect(seen('Cafe du Marche').merchant).toBe('Café du Marché');
    expect(seen('Meubles Marchetti').merchant).toBe('Meubles Marchetti');
    expect(readText('Cafe du Marche\nTotal TTC 5,00\nMerci').merchant).toBe('Cafe du Marche');
  });

  it('is never sure of a name that is only the town of its address', () => {
    const read = readText('Cedar Falls - 319-555-0100\n12 Elm Ave\nCedar Falls, Iowa 50613\nTotal $5.00');
    expect(read.merchant === undefined || read.doubtful.includes('merchant')).toBe(true);
  });

  it('prefers the head of a slip to a town whose state reads like a legal form', () => {
    expect(readText('Alder Goods\n12 Elm Ave\nGOLDEN CO 80401\nTotal $5.00').merchant).toBe('Alder Goods');
  });

  it('names both the marketplace and the seller', () => {
    const read = (text) => extractReceipt(pagesFromPlainText(text), { today: TODAY });
    expect(
      read('eBay\nBestellnummer 11-20931-44870\nVerkauft von: Optik Rehwald\nGesamt 5,00 €'),
    ).toMatchObject({
      fields: { merchant: { value: 'eBay' } },
      marketplace: 'eBay',
      soldBy: 'Optik Rehwald',
    });
    expect(
      read(
        'Optik Rehwald GmbH\nLinsenweg 2, 04109 Leipzig\nIhre eBay-Bestellung 11-20931-44870\nGesamt 5,00 €',
      ),
    ).toMatchObject({
      fields: { merchant: { value: 'Optik Rehwald' } },
      marketplace: 'eBay',
    });
  });

  it.each([
    ['DECATHL0N', 'Decathlon'],
    ['K A U F L A N D', 'Kaufland'],
    ['SCHWANEN\nAPOTHEKE\nMINDEN', 'Schwanen Apotheke'],
    ['LAMPEN-WELT.EXAMPLE', 'Lampen Welt'],
    ['CARREFOURVILLENEUVE', 'Carrefour'],
    ['Holzwerk Nord\nBaumarkt GmbH', 'Holzwerk Nord Baumarkt'],
    ['SARL DUPONT MOTOCULTURE', 'Dupont Motoculture'],
    ['*** Velo Amsel GmbH & Co. KG ***', 'Velo Amsel'],
    ['Willkommen bei Tante Frieda!', 'Tante Frieda'],
  ])('reads %s', (line, merchant) => {
    expect(readText(`${line}\nTotal 5,00`).merchant).toBe(merchant);
  });
});

it("offers Canada's dollar beside a Canadian area code, and only there", () => {
  const currencyAt = (phone) =>
    fieldsOf(`Alder Goods\n${phone}\nThank you for shopping\nTotal $5.00`).currency;
  const { value, runnersUp } = currencyAt('780-555-0100');
  expect([value, ...runnersUp]).toContain('CAD');
  expect(currencyAt('603-555-0100')).toMatchObject({ value: 'USD', doubtful: false, runnersUp: [] });
});

it('gives a product the capital that OCR took for a small letter, and leaves exact text alone', () => {
  const [page] = pagesFromPlainText(
    'Laden Nord\n03.05.2025 15:42\nstehlampe Orion      59,00\nSumme      59,00',
  );
  expect(readPages([{ ...page, source: 'ocr' }]).product).toBe('Stehlampe Orion');
  expect(readPages([page]).product).toBe('stehlampe Orion');
});

it('leaves every field empty that has no evidence', () => {
  expect(fieldsOf('')).toEqual({});
  expect(fieldsOf('*** 12 ***\n-----')).toEqual({});
});
