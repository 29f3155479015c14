// What users do in the three-device test, through the app's own functions.
import { randomUUID } from 'expo-crypto';

import { withAttachmentIds } from '@/protocol/records';
import * as categoryChanges from '@/src/features/categories/data/categoryChanges';
import { listCategories } from '@/src/features/categories/data/categoryStore';
import { editMerchant, joinMerchants, removeMerchant } from '@/src/features/merchants/data/merchantChanges';
import { listMerchants } from '@/src/features/merchants/data/merchantStore';
import { deleteReceipt, setArchived } from '@/src/features/receipts/data/receiptChanges';
import { putTranscript } from '@/src/features/receipts/data/transcriptStore';
import { readDb, writeDb } from '@/src/infrastructure/database/database';
import { Failure } from '@/src/utils/failure';
import * as devices from '@/test/support/syncDevices';

const SHOPS = ['Lidl', 'LIDL', 'Media Markt', 'MediaMarkt', 'Ikea'];
const CATEGORIES = ['Baby', 'baby', 'Garden'];

const nth = (items, index) => items[index % items.length];

/** Each names what it needs, and the existing records that it may stamp. */
const USER_ACTIONS = {
  'save a slip': {
    needs: [],
    stamps: () => [],
    async run({ other, label, category }) {
      const content = {
        notes: label,
        categoryId: category?.id ?? null,
        pages: [await devices.pageWith(label)],
      };
      await devices.saveSlip(nth(SHOPS, other), { phone: `030 555${other}00` }, content, randomUUID());
    },
  },
  edit: {
    needs: ['receipt'],
    stamps: ({ receipt }) => [`receipt/${receipt.id}`],
    run: ({ receipt, label }) => devices.editReceipt(receipt.id, { notes: label }),
  },
  archive: {
    needs: ['receipt'],
    stamps: ({ receipt }) => [`receipt/${receipt.id}`],
    run: ({ receipt }) => setArchived(receipt.id, !receipt.archived),
  },
  delete: {
    needs: ['receipt'],
    stamps: ({ receipt }) => [`receipt/${receipt.id}`, `transcript/${receipt.id}`],
    run: ({ receipt }) => deleteReceipt(receipt.id),
  },
  attach: {
    needs: ['receipt'],
    stamps: ({ receipt }) => [`transcript/${receipt.id}`],
    run: ({ receipt, label }) => devices.attachPage(receipt.id, label),
  },
  'remove a page': {
    needs: ['page'],
    stamps: ({ receipt, page }) => [
      `transcript/${receipt.id}`,
      `attachment/${withAttachmentIds(receipt.id, [page])[0].recordId}`,
    ],
    run: ({ receipt, page }) =>
      devices.editReceipt(receipt.id, { pages: receipt.pages.filter((other) => other !== page) }),
  },
  read: {
    needs: ['receipt'],
    stamps: ({ receipt }) => [`transcript/${receipt.id}`],
    run: ({ receipt, label }) =>
      writeDb([], (db) => putTranscript(db, receipt.id, { text: label, items: [], language: null })),
  },
  'type a phone number': {
    needs: ['shop'],
    stamps: ({ shop }) => [`merchant/${shop.id}`],
    run: ({ shop, label }) => editMerchant(shop.id, { phone: label }),
  },
  'rename a merchant': {
    needs: ['shop'],
    // A hidden merchant of that name is taken over.
    stamps: ({ shops }) => shops.map(({ id }) => `merchant/${id}`),
    run: ({ shop, other }) => editMerchant(shop.id, { name: nth(SHOPS, other) }),
  },
  'merge merchants': {
    needs: ['otherShop'],
    stamps: ({ shop, otherShop }) => [`merchant/${shop.id}`, `merchant/${otherShop.id}`],
    run: ({ shop, otherShop }) => joinMerchants(shop.id, otherShop.id, {}),
  },
  'delete a merchant': {
    needs: ['shop'],
    stamps: ({ shop }) => [`merchant/${shop.id}`],
    run: ({ shop }) => removeMerchant(shop.id),
  },
  'add a category': {
    needs: [],
    stamps: () => [],
    run: ({ other }) => categoryChanges.addCategory(nth(CATEGORIES, other)),
  },
  'change a category': {
    needs: ['category'],
    stamps: ({ category }) => [`category/${category.id}`],
    run({ category: { id }, other, label }) {
      if (other % 5 === 0) return categoryChanges.deleteCategory(id);
      return other % 2 ? categoryChanges.renameCategory(id, label) : categoryChanges.moveCategory(id, -1);
    },
  },
};

export const ACTIONS = [...Object.keys(USER_ACTIONS), 'save a slip', 'save a slip', 'edit', 'attach'];

/** Does it where this device has something to do it to. Returns the keys of the records that it may stamp. */
export async function act({ action, one, other }, label) {
  const live = (await devices.allRecords()).filter(({ kind, deleted }) => kind === 'receipt' && !deleted);
  const receipt = live.length > 0 ? await devices.receiptWithId(nth(live, one).id) : undefined;
  const shops = await readDb(listMerchants);
  const shop = nth(shops, one);
  const things = {
    ...{ other, label, receipt, shops, shop },
    page: nth(receipt?.pages ?? [], other),
    otherShop: nth(
      shops.filter((each) => each !== shop),
      other,
    ),
    category: nth((await readDb(listCategories)).slice(-3), one),
  };
  const { needs, stamps, run } = USER_ACTIONS[action];
  if (needs.some((name) => !things[name])) return [];
  await run(things).catch((error) => expect(error).toBeInstanceOf(Failure));
  return stamps(things);
}
