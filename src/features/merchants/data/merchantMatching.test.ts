import { eq, sql } from 'drizzle-orm';

import { readDb, writeDb } from '@/src/infrastructure/database/database';
import { categories, merchants } from '@/src/infrastructure/database/schema';
import { seedMerchant, seedReceipt } from '@/test/support/seed';
import { device } from '@/test/support/standIns/device';

import { proposeMerchant, resolveMerchant } from './merchantMatching';
import { suggestMerchantNames } from './merchantRows';
import { findMerchant, followMerchant, listMerchantNames } from './merchantStore';

const save = (name, evidence = {}) =>
  writeDb(['merchants'], (db) => resolveMerchant(db, { name, ...evidence }));
const propose = (evidence) => readDb((db) => proposeMerchant(db, evidence));
const proposedName = async (evidence) => (await propose(evidence))?.name ?? null;
const stored = (id) => readDb((db) => findMerchant(db, id));

describe('one shop is one merchant', () => {
  it.each([
    ['MEDIA MARKT TV-HiFi-Elektro GmbH Köln', 'MediaMarkt'],
    ['MediaMarkt', 'MEDIA MARKT TV-HiFi-Elektro GmbH Köln'],
    ['Café Müller', ' CAFE  MULLER '],
    ['Radhaus Beispiel GmbH & Co. KG', 'Radhaus-Beispiel'],
    ['IKEA', 'IKEA Deutschland GmbH & Co. KG, Niederlassung Kassel'],
    ['Amazon.de', 'Amazon EU S.à r.l.'],
    ['???', '???'],
  ])('joins "%s" and "%s"', async (first, second) => {
    expect(await save(first)).toBe(await save(second));
    expect(await readDb(listMerchantNames)).toHaveLength(1);
  });

  it.each([
    ['Muster GmbH', 'Beispiel GmbH'],
    ['OTTO', 'Otto-Hahn-Str.'],
    ['Müller', 'Müller Elektro'],
    ['Boulanger', 'Boulanger Dupont SARL'],
    ['Bäckerei Köln', 'Bäckerei Bonn'],
    ['???', '!!!'],
  ])('keeps "%s" and "%s" apart', async (first, second) => {
    await save(first);
    expect(await propose({ printedName: second })).toBeNull();
    expect(await save(second)).not.toBe(await save(first));
  });

  it('meets a link in the merchant that it names or whose website it is', async () => {
    await save('MEDIA MARKT TV-HiFi-Elektro GmbH Köln');
    await save('Anna’s Räder', { seller: { website: 'www.radhaus-beispiel.de' } });
    expect(await proposedName({ url: 'https://www.mediamarkt.de/de/myaccount' })).toMatch(/^MEDIA MARKT/);
    expect(await proposedName({ url: 'https://shop.radhaus-beispiel.de/order/1' })).toBe('Anna’s Räder');
    expect(await proposedName({ url: 'https://mediamarkt.de.example.com/' })).toBeNull();
  });
});

describe('the page fills itself', () => {
  it('fills empty fields and never writes over one', async () => {
    const id = await seedMerchant('Elektro Muster', { phone: '0341 111111' });
    await save('Elektro Muster', { seller: { phone: '0341 999999', address: 'Ringstr. 4, 04109 Leipzig' } });
    expect(await stored(id)).toMatchObject({ phone: '0341 111111', address: 'Ringstr. 4, 04109 Leipzig' });
  });

  it("takes none of a marketplace's details for its seller", async () => {
    const seller = { phone: '0800 1234567', website: 'amazon.de', vatNumber: 'LU00000001' };
    const id = await save('Kabelwelt', { printedName: 'Amazon EU S.à r.l.', seller });
    expect(await stored(id)).toMatchObject({ phone: null, website: null });
    expect(await propose({ printedName: 'Amazon', seller })).toBeNull();
  });

  it('writes nothing when a receipt brings nothing new', async () => {
    const evidence = { printedName: 'Muster', seller: { phone: '0341 111111' } };
    await save('Muster', evidence);
    const before = await readDb((db) => db.select().from(merchants));
    await save('Muster', evidence);
    expect(await readDb((db) => db.select().from(merchants))).toEqual(before);
  });
});

describe('it learns', () => {
  const seller = {
    vatNumber: 'DE 123 456 789',
    phone: '0341 / 55 66 77 8',
    email: 'info@em-handel.example.de',
  };

  it.each([
    [{ printedName: 'EM Handels GmbH' }],
    [{ printedName: 'Kassenbon', seller: { vatNumber: 'DE123456789' } }],
    [{ seller: { phone: '+49 341 5566778' } }],
    [{ url: 'https://www.example.de/order/1' }],
  ])('knows a corrected shop again by %j', async (evidence) => {
    await save('Elektro Muster', { printedName: 'EM HANDELS GMBH', seller });
    expect(await proposedName(evidence)).toBe('Elektro Muster');
  });

  it.each([
    [{ printedName: 'Herzlich Willkommen' }],
    [{ printedName: 'SumUp' }],
    [{ printedName: 'Netto' }],
    [{ seller: { email: 'hofladen@gmx.de' } }],
    [{ seller: { website: 'facebook.com/hofladen' } }],
    [{ url: 'https://www.ebay.de/itm/1' }],
    [{ url: 'https://www.paypal.com/activity/1' }],
  ])('is not taught by %j, which others share', async (evidence) => {
    await save('Hofladen Muster', evidence);
    expect(await propose(evidence)).toBeNull();
  });

  it('follows the latest correction, also back to the printed name', async () => {
    const evidence = { printedName: 'EM Handels GmbH', seller };
    for (const name of ['EM Handels GmbH', 'Elektro Muster', 'Muster Technik', 'EM Handels GmbH']) {
      await save(name, evidence);
      expect(await proposedName(evidence)).toBe(name);
    }
  });

  it("does not take a marketplace's seller for the marketplace", async () => {
    await save('eBay', { url: 'https://www.ebay.de/itm/1' });
    expect(await propose({ printedName: 'Kabelwelt', seller: { website: 'www.ebay.de' } })).toBeNull();
  });

  it('does not join by a VAT number alone when name and phone both differ', async () => {
    await save('Elektro Muster', { printedName: 'Elektro Muster', seller });
    const other = { vatNumber: seller.vatNumber, phone: '069 9000 9340' };
    expect(await propose({ printedName: 'Küchenwerk Beispiel', seller: other })).toBeNull();
    expect(await proposedName({ printedName: 'Elektro Muster', seller: other })).toBe('Elektro Muster');
  });

  it('tells sister shops with one VAT number apart by name', async () => {
    const from = (printedName) => ({ printedName, seller: { vatNumber: 'DE123456789' } });
    await save('Mode Nord', from('Mode Nord'));
    await save('Schuh Süd', from('Schuh Süd'));
    expect(await proposedName(from('Mode Nord'))).toBe('Mode Nord');
    expect(await proposedName(from('Schuh Süd'))).toBe('Schuh Süd');
  });

  it("does not follow a misread name against another shop's VAT number", async () => {
    await save('Elektro Muster', { printedName: 'Erika Beispiel', seller });
    expect(await propose({ printedName: 'Erika Beispiel', seller: { vatNumber: 'DE999999999' } })).toBeNull();
  });

  it('learns from a correction made after saving, and leaves no empty merchant', async () => {
    const receiptId = await seedReceipt({
      merchantId: await save('ELEKTR0 MUSTFR', { seller }),
      source: 'photo',
    });
    const id = await save('Elektro Muster', { receiptId });
    expect(await readDb(listMerchantNames)).toEqual(['Elektro Muster']);
    expect(await propose({ printedName: 'ELEKTR0 MUSTFR' })).toMatchObject({ id, phone: seller.phone });
  });

  it('leaves a merchant alone that the user made, when its only receipt moves', async () => {
    const receiptId = await seedReceipt({
      merchantId: await seedMerchant('Radhaus', { phone: '0341 111111' }),
    });
    expect(await stored(await save('Elektro Muster', { receiptId }))).toMatchObject({ phone: null });
    expect(await proposedName({ printedName: 'Radhaus' })).toBe('Radhaus');
  });

  it("learns a brand's name only where nothing surer marks the shop", async () => {
    await save('Elektro Muster', { printedName: 'Samsung', seller });
    await save('Laden an der Ecke', { printedName: 'REWE' });
    expect(await proposedName({ printedName: 'Samsung' })).toBeNull();
    expect(await proposedName({ printedName: 'Rewe Markt GmbH' })).toBe('Laden an der Ecke');
  });

  it('proposes the last category and return window, but no deleted category', async () => {
    const [{ id: categoryId }] = await readDb((db) => db.select().from(categories));
    const merchantId = await save('Muster');
    await seedReceipt({ merchantId, returnDays: 14 });
    await seedReceipt({ merchantId, returnDays: 100, categoryId, purchaseDate: '2020-01-01' });
    expect(await propose({ printedName: 'muster' })).toMatchObject({ categoryId, returnDays: 100 });

    await writeDb([], (db) =>
      db.update(categories).set({ deleted: true }).where(eq(categories.id, categoryId)),
    );
    expect(await propose({ printedName: 'muster' })).toMatchObject({ categoryId: null, returnDays: 100 });
  });
});

test('proposing and saving search by index, so they do not slow down as the tables grow', async () => {
  const evidence = {
    printedName: 'EM Handel',
    seller: { phone: '0341 556677' },
    url: 'https://example.de/1',
  };
  const receiptId = await seedReceipt({ merchantId: await save('Alt', evidence), source: 'photo' });
  const statements = new Set();
  device.beforeStatement = (statement) => statements.add(statement);
  await propose(evidence);
  await save('Neu', { ...evidence, receiptId });
  await readDb((db) => followMerchant(db, 'any'));
  device.beforeStatement = () => {};

  const searches = [...statements].filter((statement) => /^(select|update)/.test(statement));
  const plans = await readDb((db) =>
    Promise.all(
      searches.map((text) => db.values(sql.raw(`EXPLAIN QUERY PLAN ${text.replaceAll('?', '0')}`))),
    ),
  );
  const steps = plans.flat().map((row) => row[3]);
  expect(steps.length).toBeGreaterThan(8);
  expect(steps.filter((step) => /^SCAN (merchant|receipts)|\(deleted=\?\)/.test(step))).toEqual([]);
});

test('suggestions begin with the typed text first, and treat it as text', async () => {
  for (const name of ['Multimedia Müller', 'MediaMarkt', '100% Bio']) await save(name);
  const suggest = (text) => readDb((db) => suggestMerchantNames(db, text));
  expect(await suggest('média m')).toEqual(['MediaMarkt', 'Multimedia Müller']);
  expect(await suggest('%')).toEqual(['100% Bio']);
  expect(await suggest('MediaMarkt')).toEqual([]);
});
