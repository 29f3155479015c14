import { today } from '@/src/utils/calendar';

import { newDraft, withLink, withReading } from '../draft';
import { transcriptOf } from '../receiptContent';
import { desk } from '../testing/desk';
import { found, invoice, item, readingOf } from '../testing/drafts';
import {
  confirming,
  countingFromDelivery,
  droppingDeadlines,
  keepingDeadlines,
  puttingItem,
  tickingDetail,
  togglingInvoice,
} from './choices';

const [ELECTRONICS, TOOLS] = ['1', '5'].map((end) => `00000000-0000-4000-8000-00000000000${end}`);

const MONITOR = invoice(
  {
    merchant: found('Pixelhaus'),
    date: found('2024-03-01'),
    amount: found(24900),
    currency: found('EUR'),
    product: found('Monitor M27'),
    orderNumber: found('PX-1'),
    warrantyMonths: found(36),
  },
  {
    number: 'R-1',
    seller: { address: 'Ringstr. 4', phone: '0341 123456' },
    items: [item('Monitor M27', 24900)],
  },
);
const PAPER = invoice(
  {
    merchant: found('Papeterie Sommer'),
    date: found('2024-03-04'),
    amount: found(1250),
    currency: found('EUR'),
  },
  { number: 'R-2', items: [item('Paper', 1250)] },
);
const like = (one, fields, rest = {}) => ({ ...one, ...rest, fields: { ...one.fields, ...fields } });
const slip = (one = MONITOR) => desk().withFiles('a').read(one);
const two = (second = PAPER) => desk().withFiles('a', 'b').read(MONITOR, second);
const shop = (habits) => ({ shop: { name: 'Pixelhaus', askedFor: 'Pixelhaus', habits } });
const link = () =>
  desk(
    withLink(newDraft('id', 'link', { purchaseDate: today() }), {
      url: 'https://pixel.example/1',
      merchant: 'Pixel',
    }),
  );

describe('origins', () => {
  test('typed outranks read, read a habit, and a habit the default', () => {
    const days = ({ form }) => [form.texts.returnDays, form.fields.returnDays.origin];
    const printed = slip(like(MONITOR, { returnDays: found(30) })).knowing(shop({ returnDays: 0 }));
    expect(days(slip())).toEqual(['14', 'default']);
    expect(days(slip().knowing(shop({ returnDays: 0 })))).toEqual(['0', 'habit']);
    expect(days(printed)).toEqual(['30', 'read']);
    expect(days(printed.type('returnDays', '7'))).toEqual(['7', 'typed']);
  });

  test('a cleared field stays clear through another reading, which is only offered', () => {
    const { form } = slip().type('orderNumber', '').withFiles('a', 'b').read(MONITOR);
    expect(form.fields.orderNumber).toMatchObject({ text: '', origin: 'typed', offers: ['PX-1'] });
  });

  test('what was read goes with its page', () => {
    expect(slip().withFiles().form.texts).toMatchObject({ merchant: '', amount: '', mfrWarrantyMonths: '' });
  });

  test('the kind of goods suggests a category, unless the merchant has a habit or the category is gone', () => {
    const read = slip({ ...MONITOR, goods: 'electronics' });
    expect(read.form.texts.categoryId).toBe(ELECTRONICS);
    expect(read.knowing(shop({ categoryId: TOOLS })).form.texts.categoryId).toBe(TOOLS);
    expect(read.knowing({ categoryIds: [TOOLS] }).form.texts.categoryId).toBe('');
  });
});

describe('things to check', () => {
  const doubtful = slip(
    like(MONITOR, { amount: found(24900, { doubtful: true, runnersUp: [2490] }), date: undefined }),
  );

  test('are what is doubtful and what is missing', () => {
    expect(slip().form.toCheck).toEqual([]);
    expect(doubtful.form.toCheck).toEqual(['purchaseDate', 'amount']);
    expect(doubtful.form.fields.amount.offers).toEqual(['24.90']);
  });

  test('go once they are confirmed, and return if the value changes', () => {
    const checked = doubtful.choose(confirming('amount')).type('purchaseDate', '2024-03-01');
    expect(checked.form.toCheck).toEqual([]);
    expect(checked.read(like(MONITOR, { amount: found(100, { doubtful: true }) })).form.toCheck).toEqual([
      'amount',
    ]);
  });

  test('include the amount while a page is unread', () => {
    const partly = { ...readingOf(MONITOR), unread: [{ page: 1, cause: 'page' }] };
    expect(slip().change((draft) => withReading(draft, partly)).form.toCheck).toEqual(['amount']);
  });
});

describe('several invoices', () => {
  test('are summed, and marked only where they differ in seller or day', () => {
    expect(two().form).toMatchObject({ texts: { amount: '261.50' }, toCheck: ['amount'], separable: 2 });
    expect(two(like(MONITOR, {}, { number: 'R-3' })).form).toMatchObject({ toCheck: [], separable: 0 });
  });

  test('an unticked one leaves nothing behind', () => {
    const { form, draft } = two().choose(togglingInvoice(0));
    expect(form.texts).toMatchObject({
      merchant: 'Papeterie Sommer',
      purchaseDate: '2024-03-04',
      amount: '12.50',
      product: '',
      orderNumber: '',
      mfrWarrantyMonths: '',
    });
    expect([form.seller.details, form.items, form.toCheck]).toEqual([[], PAPER.items, []]);
    expect(transcriptOf(draft, null).text).toBe('\fPapeterie Sommer');
  });

  test('the last one cannot be unticked', () => {
    expect(two().choose(togglingInvoice(0)).choose(togglingInvoice(1)).form.texts.amount).toBe('12.50');
  });

  test('twins without a number are told apart by their page', () => {
    const twin = { ...PAPER, number: undefined };
    const { form } = desk().read(twin, twin, twin).choose(togglingInvoice(1));
    expect(form.subTotals.map(({ leftOut }) => leftOut)).toEqual([false, true, false]);
  });

  test('ticks work beside a typed currency, and leave it', () => {
    const unticked = two().type('currency', 'CHF').choose(togglingInvoice(1));
    expect(unticked.form.texts).toMatchObject({ amount: '249.00', currency: 'CHF' });
    expect(unticked.choose(togglingInvoice(1)).form.texts).toMatchObject({
      amount: '261.50',
      currency: 'CHF',
    });
  });

  test('a typed amount stays, and the new sum is offered', () => {
    const { form } = two().type('amount', '200').choose(togglingInvoice(1));
    expect(form.fields.amount).toMatchObject({ text: '200', offers: ['249.00'] });
  });

  test('currencies are never added up, and either can be chosen by its tick or in the picker', () => {
    const mixed = two(like(PAPER, { currency: found('USD') }));
    const dollars = { amount: '12.50', currency: 'USD' };
    expect(mixed.form).toMatchObject({ texts: { amount: '249.00', currency: 'EUR' }, toCheck: ['amount'] });
    expect(mixed.choose(togglingInvoice(1)).form.texts).toMatchObject(dollars);
    expect(mixed.choose(togglingInvoice(0)).form.texts).toMatchObject(dollars);
    expect(mixed.type('currency', 'USD').form.texts).toMatchObject(dollars);
    expect(mixed.type('currency', 'USD').choose(togglingInvoice(0)).form.texts.currency).toBe('EUR');
    expect(mixed.save().subTotals.map(({ currency }) => currency)).toEqual([undefined, 'USD']);
  });
});

describe('an edit', () => {
  test('that changes nothing saves the same receipt, whatever the habits and defaults are by now', () => {
    const edit = two().choose(togglingInvoice(1)).edit();
    const later = {
      ...shop({ returnDays: 0, categoryId: TOOLS }),
      defaults: { currency: 'GBP', returnDays: 30, statutoryMonths: 12 },
    };
    expect({ ...edit.knowing(later).save(), createdAt: 0 }).toEqual({ ...edit.context.saved, createdAt: 0 });
  });

  test('keeps its ticks and sub-totals when a blank page is added', () => {
    const edit = two().choose(togglingInvoice(0)).edit().withFiles('a', 'b', 'blank').read(MONITOR, PAPER);
    expect(edit.save()).toMatchObject({
      amount: 1250,
      subTotals: [
        { amount: 24900, number: 'R-1', firstPage: 0, lastPage: 0, leftOut: true },
        { amount: 1250, number: 'R-2', firstPage: 1, lastPage: 1, leftOut: false },
      ],
    });
  });

  test('keeps a warranty of 0, a cleared order number and an unticked detail when a page is added', () => {
    const corrected = slip()
      .type('mfrWarrantyMonths', '0')
      .type('orderNumber', '')
      .choose(tickingDetail('phone', false));
    const saved = corrected.edit().withFiles('a', 'b').read(MONITOR).save();
    expect(saved).toMatchObject({ mfrWarrantyMonths: 0, orderNumber: null });
    expect(saved.seller.details).toEqual({ address: 'Ringstr. 4' });
  });

  test('gets a new sum when one of two slips is removed', () => {
    expect(two().edit().withFiles('b').read(PAPER).save()).toMatchObject({
      merchantName: 'Papeterie Sommer',
      amount: 1250,
      subTotals: [],
      mfrWarrantyMonths: 0,
      items: PAPER.items,
    });
  });

  test('follows a tick with its sum at once, and with the rest after reading again', () => {
    const unticked = two().edit().choose(togglingInvoice(0));
    expect([unticked.form.texts.amount, unticked.draft.reading]).toEqual(['12.50', 'due']);
    expect(unticked.read(MONITOR, PAPER).form.texts.merchant).toBe('Papeterie Sommer');
  });

  test('loses nothing to a reading that failed or missed a page', () => {
    const edit = two().edit().withFiles('a', 'b', 'c');
    const partly = { ...readingOf(PAPER), unread: [{ page: 0, cause: 'engine' }] };
    for (const read of [edit.read(invoice({})), edit.change((draft) => withReading(draft, partly))]) {
      expect(read.save()).toMatchObject({ merchantName: 'Pixelhaus', amount: 26150, subTotals: [{}, {}] });
      expect(transcriptOf(read.draft, read.context.saved)).toBeNull();
    }
  });

  test("of a link takes the invoice's date and return window in place of the placeholders", () => {
    const attach = (edit) =>
      edit
        .withFiles('a')
        .read(like(MONITOR, { returnDays: found(30) }))
        .save();
    const terms = { purchaseDate: '2024-03-01', returnDays: 30, orderUrl: 'https://pixel.example/1' };
    expect(attach(link().edit())).toMatchObject({ ...terms, merchantName: 'Pixelhaus' });
    expect(attach(link().edit({ origins: {} }))).toMatchObject(terms);
    expect(attach(link().type('purchaseDate', '2024-02-02').edit()).purchaseDate).toBe('2024-02-02');
  });

  test('is applied to the receipt as it is at Save', () => {
    const edit = slip().edit().type('notes', 'Gift');
    const synced = edit.knowing({ saved: { ...edit.context.saved, amount: 19900 } });
    expect(synced.save()).toMatchObject({ amount: 19900, notes: 'Gift' });
  });

  test('of a receipt without origins keeps its values, and makes no habit of them', () => {
    const edit = slip().type('amount', '200').type('orderNumber', '').edit({ origins: {} });
    const saved = edit.withFiles('a', 'b').read(MONITOR).save();
    expect(saved).toMatchObject({ amount: 20000, orderNumber: null });
    expect(saved.origins.returnDays).toBeUndefined();
  });
});

describe('a typed amount', () => {
  test.each([
    ['500 SEK', 50000, 'SEK'],
    ['¥500', 50000, 'JPY'],
    ['chf 12', 1200, 'CHF'],
    ['12,50 zł', 1250, 'PLN'],
    ['$5', 500, 'USD'],
    ['49,90', 4990, 'EUR'],
  ])('%s names its currency', (text, amount, currency) => {
    expect(slip().type('amount', text).form.values).toMatchObject({ amount, currency });
  });

  test('agrees with any dollar, and gives way to a currency that is chosen later', () => {
    expect(slip().type('currency', 'CAD').type('amount', '$5').form.texts.currency).toBe('CAD');
    expect(slip().type('amount', '500 SEK').type('currency', 'NOK').form.texts).toMatchObject({
      amount: '500',
      currency: 'NOK',
    });
  });
});

describe('items', () => {
  const laundry = slip(
    like(
      MONITOR,
      { product: found('Washer') },
      { items: [item('Washer', 59900), item('Dryer', 49900, { warrantyMonths: 60 })] },
    ),
  );
  const warranties = ({ mfrWarrantyMonths, items }) => [
    mfrWarrantyMonths,
    items.map((one) => one.warrantyMonths ?? mfrWarrantyMonths),
  ];

  test('one that becomes the product brings its warranty, and the others keep theirs', () => {
    expect(warranties(laundry.save())).toEqual([36, [36, 60]]);
    expect(warranties(laundry.type('product', 'Dryer').save())).toEqual([60, [36, 60]]);
    expect(warranties(laundry.edit().type('product', 'Dryer').save())).toEqual([60, [36, 60]]);
    expect(warranties(laundry.type('product', 'Dryer').edit().type('product', 'Washer').save())).toEqual([
      36,
      [36, 60],
    ]);
  });

  test("the chosen one's warranty outlasts another reading, also once the table was edited", () => {
    const chosen = laundry.type('product', 'Dryer');
    for (const before of [chosen, chosen.choose(puttingItem(2, item('Hose', 900)))]) {
      const again = before
        .edit()
        .withFiles('a', 'b')
        .read(...laundry.draft.found.invoices);
      expect(again.save().mfrWarrantyMonths).toBe(60);
    }
  });

  test('a typed warranty stays, and is that of the product', () => {
    expect(warranties(laundry.type('mfrWarrantyMonths', '12').type('product', 'Dryer').save())).toEqual([
      12,
      [36, 12],
    ]);
  });

  test("those of another invoice do not take the product's warranty", () => {
    expect(warranties(two().save())).toEqual([36, [36, 0]]);
  });

  test('edited ones outlast another reading, and the product follows its item', () => {
    const edited = laundry.choose(puttingItem(0, item('Washer W8', 59900))).choose(puttingItem(1, null));
    expect(edited.edit().withFiles('a', 'b').read(MONITOR).save()).toMatchObject({
      product: 'Washer W8',
      items: [{ name: 'Washer W8' }],
    });
  });
});

describe('deadlines', () => {
  const terms = ({ form: { values } }) => [
    values.returnDays,
    values.mfrWarrantyMonths,
    values.statutoryMonths,
  ];

  test('of a meal go only when asked, and can be had back', () => {
    const meal = slip({ ...PAPER, consumable: true });
    expect(terms(meal)).toEqual([14, 0, 24]);
    expect(terms(meal.choose(droppingDeadlines))).toEqual([0, 0, 0]);
    expect(terms(meal.choose(droppingDeadlines).choose(keepingDeadlines(meal.context.defaults)))).toEqual([
      14, 0, 24,
    ]);
  });

  test('count from a later delivery only when asked, once, and make no habit', () => {
    const delivered = { ...MONITOR, deliveryDate: '2024-03-06' };
    expect(slip(delivered).form).toMatchObject({
      texts: { returnDays: '14' },
      delivery: { days: 5, counted: false },
    });
    for (const one of [delivered, like(delivered, { returnDays: found(14) })]) {
      const counted = slip(one).choose(countingFromDelivery(true));
      expect(counted.save()).toMatchObject({ returnDays: 19, origins: { returnDays: 'read' } });
      expect(counted.edit().withFiles('a', 'b').read(one).save().returnDays).toBe(19);
      expect(counted.type('returnDays', '10').save().returnDays).toBe(10);
    }
  });
});

test('a doubtful detail of the seller starts unticked', () => {
  const read = slip({ ...MONITOR, doubtfulDetails: ['phone'] });
  expect(read.save().seller).toMatchObject({ printedName: 'Pixelhaus', details: { address: 'Ringstr. 4' } });
  expect(read.save().seller.details.phone).toBeUndefined();
  expect(read.choose(tickingDetail('phone', true)).save().seller.details.phone).toBe('0341 123456');
});
