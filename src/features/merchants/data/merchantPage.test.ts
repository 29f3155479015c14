import { readDb, writeDb } from '@/src/infrastructure/database/database';
import { receipts } from '@/src/infrastructure/database/schema';
import { seedMerchant, seedReceipt } from '@/test/support/seed';

import { sellerEvidenceOf } from '../domain/evidence';
import { firstContact } from '../domain/merchant';
import { file, pageOf, proposedName } from '../testing/filing';
import { editMerchant, joinMerchants } from './merchantChanges';
import { blankMerchant, findMerchant, listMerchantNames, putMerchant } from './merchantStore';
import { correctMisnamed, listMisnamed } from './misnamed';
import { findReadDetails } from './sellerRows';
import { findTwins } from './twins';

const ULM = { address: 'Hofweg 2, 89073 Ulm', phone: '0731 5550101' };
const GERA = { address: 'Anger 18, 07545 Gera', phone: '0365 5550202' };
const shop = (printedName, seller = {}) => ({ printedName, seller });
const allReceipts = () => readDb((db) => db.select().from(receipts).orderBy(receipts.id));

describe('a page', () => {
  it('takes each detail from the newest receipt that has it, however many came since', async () => {
    const old = await file(shop('Muster', { email: 'alt@muster.de', website: 'muster.de' }), {
      purchaseDate: '2020-01-01',
    });
    for (let count = 0; count < 15; count++) await file(shop('Muster', { email: 'neu@muster.de' }));
    const read = await readDb(async (db) => findReadDetails(db, await findMerchant(db, old.merchantId)));
    expect(read).toMatchObject({
      email: { value: 'neu@muster.de' },
      website: { value: 'muster.de', receiptId: old.id, purchaseDate: '2020-01-01' },
    });
  });

  it('keeps what was typed or cleared on top', async () => {
    const id = await seedMerchant('Muster', { phone: '0341 111111' });
    await file(shop('Muster', { ...ULM, email: 'post@muster.de' }));
    await editMerchant(id, { email: '' });
    expect(await pageOf('Muster')).toMatchObject({ phone: '0341 111111', address: ULM.address, email: null });
  });

  it('prefers a receipt that prints its name to a newer one that was only filed there', async () => {
    await file(shop('Muster', ULM), { purchaseDate: '2020-01-01' });
    await file(shop('Beispiel', GERA), { typed: 'Muster' });
    expect(await pageOf('Muster')).toMatchObject(ULM);
  });

  it("shows no branch's phone beside another's address", async () => {
    await file(shop('Lidl', ULM), { purchaseDate: '2020-01-01' });
    await file(shop('Lidl', { address: GERA.address }));
    expect(await pageOf('Lidl')).toMatchObject({ address: GERA.address, phone: null });
  });

  it.each([
    ['Kabelwelt', shop('Amazon EU S.à r.l.', { phone: ULM.phone, website: 'amazon.de' })],
    ['Amazon', shop('Kabelwelt', ULM)],
    ['Amazon', shop('Amazon', { ...ULM, email: 'post@kabelwelt.de' })],
    ['Amazon', { seller: ULM, url: 'https://www.amazon.de/order/1' }],
    ['Kaufland', { ...shop('Kabelwelt', ULM), marketplace: 'Kaufland' }],
    ['Aldi', shop('Lidl', { ...ULM, website: 'lidl.de' })],
  ])('of %s takes nothing from %j', async (typed, evidence) => {
    await file(evidence, { typed });
    expect(await pageOf(typed)).toMatchObject(firstContact());
  });

  it("of a marketplace takes the marketplace's own details", async () => {
    await file(shop('Amazon EU S.à r.l.', { ...ULM, website: 'www.amazon.de' }), { typed: 'Amazon' });
    expect(await pageOf('Amazon')).toMatchObject({ ...ULM, website: 'www.amazon.de' });
  });
});

test('merging moves receipts, their details and their lessons, and is no edit of any', async () => {
  const { merchantId: kept } = await file(shop('Muster'));
  const { merchantId: absorbed } = await file(shop('Beispiel', ULM));
  const before = await allReceipts();
  await joinMerchants(kept, absorbed, firstContact());
  expect(await allReceipts()).toMatchObject(
    before.map(({ id, updatedAt }) => ({ id, updatedAt, merchantId: kept })),
  );
  expect(await pageOf('Muster')).toMatchObject(ULM);
  expect(await proposedName(shop('Beispiel'))).toBe('Muster');
});

test('a merchant can take the name of one that went with its last receipt', async () => {
  const { id } = await file(shop('Muster'));
  const { merchantId } = await file(shop('Muster'), { id, typed: 'Beispiel' });
  await editMerchant(merchantId, { name: 'MUSTER' });
  expect(await pageOf('Muster')).toMatchObject({ id: merchantId, name: 'MUSTER' });
});

describe('the other receipts of a corrected shop', () => {
  const others = (evidence, name, receiptId?) =>
    readDb((db) => listMisnamed(db, { ...evidence, name, receiptId }));

  it('are found and corrected', async () => {
    const misread = shop('Mbbel Tanne', ULM);
    const [first, second] = [await file(misread), await file(misread)];
    const misnamed = await others(misread, 'Wohnstudio Tanne', first.id);
    expect(misnamed).toEqual({ name: 'Mbbel Tanne', receiptIds: [second.id] });

    const { merchantId } = await file(misread, { id: first.id, typed: 'Wohnstudio Tanne' });
    await writeDb([], (db) => correctMisnamed(db, misnamed.receiptIds, merchantId));
    expect(await readDb(listMerchantNames)).toEqual(['Wohnstudio Tanne']);
  });

  it('are not those of another branch, nor those that the user named so', async () => {
    const here = await file(shop('Lidl', ULM));
    await file(shop('Lidl', GERA));
    await file(shop('Lidl'));
    await file(shop('Lidl', ULM), { typed: 'Lidl' });
    expect(await others(shop('Lidl', ULM), 'Lidl am Hofweg')).toMatchObject({ receiptIds: [here.id] });
    expect(await others(shop('Lidl', ULM), 'LIDL')).toBeNull();
  });
});

test.each([
  [true, shop('Media Markt', ULM), 'read', shop('MediaMarkt', GERA)],
  [true, shop('Radhaus Beispiel', ULM), 'read', shop('Radhaus-Beispiel GmbH')],
  [true, shop('Muster', ULM), 'typed', shop('MUSTER', GERA)],
  [false, shop('Radhaus Beispiel', ULM), 'read', shop('Radhaus-Beispiel GmbH', GERA)],
  [false, shop('Amazon.de'), 'typed', shop('Amazon.fr')],
])('it is %s that one device joins %j and the %s %j', async (expected, first, origin, second) => {
  const { merchantId } = await file(first);
  await writeDb([], (db) => putMerchant(db, { ...blankMerchant(second.printedName), id: 'pulled', origin }));
  await seedReceipt({ merchantId: 'pulled', seller: sellerEvidenceOf(second) });
  expect(await readDb(findTwins)).toEqual(expected ? [[merchantId, 'pulled']] : []);
});
