import { eq, sql } from 'drizzle-orm';

import { deleteReceipt, setArchived } from '@/src/features/receipts/data/receiptChanges';
import { readDb, writeDb } from '@/src/infrastructure/database/database';
import { categories, merchants } from '@/src/infrastructure/database/schema';
import { seedMerchant } from '@/test/support/seed';
import { device } from '@/test/support/standIns/device';

import { file, pageOf, propose, proposedName } from '../testing/filing';
import { editMerchant } from './merchantChanges';
import { resolveMerchant } from './merchantMatching';
import { suggestMerchantNames } from './merchantRows';
import { followMerchant, listMerchantNames } from './merchantStore';

const names = async () => (await readDb(listMerchantNames)).sort();
const suggest = (text) => readDb((db) => suggestMerchantNames(db, text));

const ULM = { address: 'Hofweg 2, 89073 Ulm', phone: '0731 5550101' };
const GERA = { address: 'Anger 18, 07545 Gera', phone: '0365 5550202' };
const shop = (printedName, seller = {}) => ({ printedName, seller });

describe('a read name', () => {
  it.each([
    ['MEDIA MARKT TV-HiFi-Elektro GmbH Köln', 'MediaMarkt'],
    ['MediaMarkt', 'MEDIA MARKT TV-HiFi-Elektro GmbH Köln'],
    ['Café Müller', ' CAFE  MULLER '],
    ['Radhaus Beispiel GmbH & Co. KG', 'Radhaus-Beispiel'],
    ['IKEA', 'IKEA Deutschland GmbH & Co. KG, Niederlassung Kassel'],
    ['Amazon.de', 'Amazon EU S.à r.l.'],
    ['???', '???'],
  ])('joins "%s" as "%s"', async (first, second) => {
    await file(shop(first));
    await file(shop(second));
    expect(await names()).toEqual([first]);
  });

  it.each([
    ['Muster GmbH', 'Beispiel GmbH'],
    ['OTTO', 'Otto-Hahn-Str.'],
    ['Müller', 'Müller Elektro'],
    ['Boulanger', 'Boulanger Dupont SARL'],
    ['Bäckerei Köln', 'Bäckerei Bonn'],
    ['???', '!!!'],
  ])('keeps "%s" and "%s" apart', async (first, second) => {
    await file(shop(first));
    expect(await propose(shop(second))).toBeNull();
  });

  it('joins a near name where the details agree, is marked where there are none, and not where they differ', async () => {
    await file(shop('Metzgerei Seidel', ULM));
    expect(await propose(shop('Metzgerei Seidl', ULM))).toMatchObject({ doubtful: false });
    expect(await propose(shop('Metzgerei Seidl'))).toMatchObject({ doubtful: true });
    expect(await propose(shop('Metzgerei Seidl', GERA))).toBeNull();
    expect(await propose(shop('Metzgerei Seidl', { address: 'Hofweg 40, 89073 Ulm' }))).toBeNull();
  });

  it('is marked where a saved merchant has that very name in another town', async () => {
    await file(shop('Metzgerei Seidel', ULM));
    expect(await propose(shop('Metzgerei Seidel', GERA))).toMatchObject({ doubtful: true });
    expect(await propose(shop('Metzgerei Seidel OHG', GERA))).toBeNull();
  });

  it("does not join a near name that was corrected, whose page keeps only its own shop's details", async () => {
    await file(shop('Optik Brennor', ULM), { typed: 'Optik Brenner' });
    await file(shop('Optik Brendner', { ...GERA, website: 'www.brendner-optik.de' }));
    expect(await names()).toEqual(['Optik Brendner', 'Optik Brenner']);
    expect(await pageOf('Optik Brenner')).toMatchObject({ ...ULM, website: null });
  });

  it("keeps a chain's branches together until the user names one apart", async () => {
    const [here, there] = [ULM, GERA].map((place) => shop('Lidl', { ...place, website: 'www.lidl.de' }));
    const { merchantId } = await file(here);
    expect(await propose(there)).toMatchObject({ id: merchantId, doubtful: false });

    await editMerchant(merchantId, { name: 'Lidl am Hofweg' });
    expect(await propose(there)).toBeNull();
    await file(there);
    expect(await proposedName(here)).toBe('Lidl am Hofweg');
    expect(await proposedName(there)).toBe('Lidl');
    expect(await proposedName(shop('Lidl'))).toBe('Lidl');
  });

  it('is recognised again at Save, as its shop may have been saved since', async () => {
    const { merchantId } = await file(shop('Radhaus Beispiel', ULM));
    const later = { ...shop('RADHAUS BEISPIEL GmbH', ULM), name: 'RADHAUS BEISPIEL GmbH' };
    expect(await writeDb([], (db) => resolveMerchant(db, later))).toBe(merchantId);
  });

  it('meets a link in the merchant that it names or whose website it is', async () => {
    await file(shop('MEDIA MARKT TV-HiFi-Elektro GmbH Köln'));
    await file(shop('Anna’s Räder', { website: 'www.radhaus-beispiel.de' }));
    expect(await proposedName({ url: 'https://www.mediamarkt.de/de/myaccount' })).toMatch(/^MEDIA MARKT/);
    expect(await propose({ url: 'https://shop.radhaus-beispiel.de/order/1' })).toMatchObject({
      name: 'Anna’s Räder',
      doubtful: false,
    });
    expect(await proposedName({ url: 'https://mediamarkt.de.example.com/' })).toBeNull();
  });
});

describe('a typed name', () => {
  it.each([
    ['Epicerie Verane', 'Épicerie Vérane'],
    ['Aral)', 'Aral'],
  ])('respells "%s" as "%s", and leaves no empty merchant', async (read, typed) => {
    const { id } = await file(shop(read, ULM));
    await file(shop(read, ULM), { id, typed });
    expect(await names()).toEqual([typed]);
    expect(await propose(shop(read, ULM))).toMatchObject({ name: typed, ...ULM });
  });

  it('takes the typed details along when it respells the only receipt of a merchant', async () => {
    await seedMerchant('Epicerie Verane', { phone: '01 55 50 01 01' });
    const { id } = await file({}, { typed: 'Epicerie Verane' });
    await file({}, { id, typed: 'Épicerie Vérane' });
    expect(await pageOf('Épicerie Vérane')).toMatchObject({ phone: '01 55 50 01 01' });
  });

  it.each([
    ['Amazon.de', 'Amazon.fr'],
    ['Müller GmbH', 'Mueller AG'],
    ['Metzgerei Seidel', 'Metzgerei Seidl'],
  ])('stays apart from "%s" as "%s", which suggests it', async (saved, typed) => {
    await file(shop(saved));
    expect(await suggest(typed)).toEqual([saved]);
    await file({}, { typed });
    expect(await names()).toEqual([saved, typed].sort());
  });

  it('joins a merchant that differs only in case, spaces or invisible marks', async () => {
    const { merchantId } = await file(shop('Café Weiß'));
    expect(await file({}, { typed: ' CAFE\u0301  WEI\u200bSS\0' })).toMatchObject({ merchantId });
  });

  it('is suggested from its beginning first, and as text', async () => {
    for (const typed of ['Multimedia Müller', 'MediaMarkt', '100% Bio']) await file({}, { typed });
    expect(await suggest('média m')).toEqual(['MediaMarkt', 'Multimedia Müller']);
    expect(await suggest('%')).toEqual(['100% Bio']);
    expect(await suggest('MediaMarkt')).toEqual([]);
  });
});

describe('a correction', () => {
  const marks = { vatNumber: 'DE 123 456 789', phone: '0341 / 55 66 77 8', email: 'info@em.example.de' };

  it.each([
    [shop('EM Handels GmbH')],
    [shop('Kassenbon', { vatNumber: 'DE123456789' })],
    [{ seller: { phone: '+49 341 5566778' } }],
    [{ url: 'https://www.example.de/order/1' }],
  ])('is known again by %j', async (evidence) => {
    await file(shop('EM HANDELS GMBH', marks), { typed: 'Elektro Muster' });
    expect(await propose(evidence)).toMatchObject({ name: 'Elektro Muster', doubtful: false });
  });

  it.each([
    [shop('Herzlich Willkommen')],
    [shop('SumUp')],
    [shop('Netto')],
    [{ seller: { email: 'hofladen@gmx.de' } }],
    [{ seller: { website: 'facebook.com/hofladen' } }],
    [{ seller: { address: ULM.address } }],
    [{ url: 'https://www.ebay.de/itm/1' }],
    [{ url: 'https://www.paypal.com/activity/1' }],
  ])('teaches nothing by %j, which others share', async (evidence) => {
    await file(evidence, { typed: 'Hofladen Muster' });
    expect(await propose(evidence)).toBeNull();
  });

  it('of one receipt outranks the others that still bear the misread name', async () => {
    const misread = shop('Mbbel Tanne', ULM);
    const [first, second] = [await file(misread), await file(misread)];
    await file(misread, { id: first.id, typed: 'Wohnstudio Tanne' });
    await setArchived(second.id, true);
    expect(await propose(misread)).toMatchObject({ name: 'Wohnstudio Tanne', doubtful: false });
  });

  it('gives way to a later one, also back to the printed name', async () => {
    const evidence = shop('EM Handels GmbH', marks);
    for (const typed of ['EM Handels GmbH', 'Elektro Muster', 'Muster Technik', 'EM Handels GmbH']) {
      await file(evidence, { typed });
      expect(await proposedName(evidence)).toBe(typed);
    }
  });

  it('is taken back, with the details, when the receipt is moved or deleted', async () => {
    const bikes = shop('Zweirad Olm', ULM);
    await file(shop('Blumen Aster'));
    const { id } = await file(bikes, { typed: 'Blumen Aster' });
    await file(bikes, { id, typed: 'Zweirad Olm' });
    expect(await propose(bikes)).toMatchObject({ name: 'Zweirad Olm', ...ULM });
    expect(await pageOf('Blumen Aster')).toMatchObject({ address: null, phone: null });

    await deleteReceipt(id);
    expect(await propose(bikes)).toBeNull();
    expect(await names()).toEqual(['Blumen Aster']);
  });

  it("gives a marketplace none of its seller's details, and the seller not the marketplace's name", async () => {
    const url = 'https://www.ebay.de/itm/1';
    const invoice = shop('Fotoladen Linse', { ...ULM, email: 'post@fotoladen-linse.de' });
    const { id } = await file({ url });
    await file({ ...invoice, url }, { id, typed: 'eBay' });
    expect(await pageOf('eBay')).toMatchObject({ address: null, phone: null, email: null });
    expect(await propose(invoice)).toBeNull();
    expect(await propose(shop('Kabelwelt', { website: 'www.ebay.de' }))).toBeNull();
    expect(await proposedName({ url })).toBe('eBay');
  });

  it('does not join by a VAT number alone when name and phone both differ', async () => {
    await file(shop('Elektro Muster', marks));
    const other = { vatNumber: marks.vatNumber, phone: '069 9000 9340' };
    expect(await propose(shop('Küchenwerk Beispiel', other))).toBeNull();
    expect(await propose(shop('Elektro Muster', other))).toMatchObject({ doubtful: false });
  });

  it('tells sister shops with one VAT number apart by name', async () => {
    const from = (name) => shop(name, { vatNumber: 'DE123456789' });
    await file(from('Mode Nord'));
    expect(await propose(from('Schuh Süd'))).toMatchObject({ doubtful: true });
    await file(from('Schuh Süd'), { typed: 'Schuh Süd' });
    expect(await proposedName(from('Mode Nord'))).toBe('Mode Nord');
    expect(await proposedName(from('Schuh Süd'))).toBe('Schuh Süd');
  });

  it("does not follow a misread name against another shop's VAT number", async () => {
    await file(shop('Erika Beispiel', marks), { typed: 'Elektro Muster' });
    expect(await propose(shop('Erika Beispiel', { vatNumber: 'DE999999999' }))).toBeNull();
  });

  it("teaches a brand's name only where nothing surer marks the shop", async () => {
    await file(shop('Samsung', marks), { typed: 'Elektro Muster' });
    await file(shop('REWE'), { typed: 'Laden an der Ecke' });
    expect(await proposedName(shop('Samsung'))).toBeNull();
    expect(await propose(shop('Rewe Markt GmbH'))).toMatchObject({
      name: 'Laden an der Ecke',
      doubtful: true,
    });
  });
});

describe('habits', () => {
  const chosen = (field, values) => file(shop('Muster'), { ...values, origins: { [field]: 'typed' } });

  it('are what the user last chose, and no deleted category', async () => {
    const [{ id: categoryId }, { id: otherId }] = await readDb((db) => db.select().from(categories));
    await chosen('returnDays', { returnDays: 100 });
    await chosen('categoryId', { categoryId });
    await file(shop('Muster'), { returnDays: 30, categoryId: otherId, origins: { returnDays: 'read' } });
    expect(await pageOf('muster')).toMatchObject({ categoryId, returnDays: 100, noDeadlines: null });

    await writeDb([], (db) =>
      db.update(categories).set({ deleted: true }).where(eq(categories.id, categoryId)),
    );
    expect(await pageOf('muster')).toMatchObject({ categoryId: null, returnDays: 100 });
  });

  it('keep "No deadlines" for meals and fuel', async () => {
    await chosen('returnDays', { returnDays: 0, statutoryMonths: 0, consumable: true });
    expect(await pageOf('Muster')).toMatchObject({ returnDays: null, noDeadlines: true });
    await chosen('returnDays', { returnDays: 14, consumable: true });
    expect(await pageOf('Muster')).toMatchObject({ returnDays: null, noDeadlines: false });
  });
});

test('saving a receipt never changes a merchant that exists', async () => {
  const { id } = await file(shop('Muster'));
  const stored = () => readDb((db) => db.select().from(merchants).where(eq(merchants.name, 'Muster')));
  const before = await stored();
  await file(shop('Mustr GmbH', ULM), { typed: 'MUSTER' });
  await file(shop('Muster'), { id, typed: 'Beispiel' });
  expect(await stored()).toEqual(before);
});

test('proposing and saving search by index, so they do not slow down as the receipts grow', async () => {
  const evidence = { ...shop('EM Handel', ULM), url: 'https://example.de/1' };
  const { id } = await file(evidence, { typed: 'Alt' });
  const statements = new Set();
  device.beforeStatement = (statement) => statements.add(statement);
  await propose(evidence);
  await writeDb([], (db) => resolveMerchant(db, { ...evidence, name: 'ALT GmbH', receiptId: id }));
  await readDb((db) => followMerchant(db, 'any'));
  device.beforeStatement = () => {};

  const searches = [...statements].filter((statement) => /^(select|update)/.test(statement));
  const plans = await readDb((db) =>
    Promise.all(
      searches.map((text) => db.values(sql.raw(`EXPLAIN QUERY PLAN ${text.replaceAll('?', '0')}`))),
    ),
  );
  const steps = plans.flat().map((row) => row[3]);
  expect(steps.filter((step) => /^SCAN (merchant|receipt)|\(deleted=\?\)/.test(step))).toEqual([]);
  for (const index of ['address', 'phone', 'email', 'website', 'chosen_category', 'chosen_return']) {
    expect(steps.join()).toContain(`receipts_with_${index}`);
  }
});
