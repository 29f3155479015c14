import { and, eq, gte, lte, type SQL } from 'drizzle-orm';

import { categoryName, listCategories } from '@/src/features/categories/data';
import { readDb, type Db } from '@/src/infrastructure/database/database';
import { merchants, receipts } from '@/src/infrastructure/database/schema';
import { shareFile } from '@/src/infrastructure/files/shareFile';
import type { Translate } from '@/src/infrastructure/localization/texts';
import { today, type CalendarDate } from '@/src/utils/calendar';

import { receiptsCsv, type ExportedReceipt } from '../domain/receiptsCsv';

/** Both days are included. An empty end is open. */
export type DateRange = { from: CalendarDate | ''; to: CalendarDate | '' };

export const ALL_DATES: DateRange = { from: '', to: '' };

const within = ({ from, to }: DateRange): SQL | undefined =>
  and(
    eq(receipts.deleted, false),
    from ? gte(receipts.purchaseDate, from) : undefined,
    to ? lte(receipts.purchaseDate, to) : undefined,
  );

export async function countReceiptsIn(db: Db, range: DateRange): Promise<number> {
  return db.$count(receipts, within(range));
}

async function listReceiptsIn(db: Db, range: DateRange, t: Translate): Promise<ExportedReceipt[]> {
  const names = new Map(
    (await listCategories(db)).map((category) => [category.id, categoryName(category, t)]),
  );
  const rows = await db
    .select({
      id: receipts.id,
      purchaseDate: receipts.purchaseDate,
      merchant: merchants.name,
      product: receipts.product,
      amount: receipts.amount,
      currency: receipts.currency,
      category: receipts.categoryId,
      orderNumber: receipts.orderNumber,
      returnDays: receipts.returnDays,
      statutoryMonths: receipts.statutoryMonths,
      mfrWarrantyMonths: receipts.mfrWarrantyMonths,
      archived: receipts.archived,
    })
    .from(receipts)
    .leftJoin(merchants, eq(merchants.id, receipts.merchantId))
    .where(within(range))
    .orderBy(receipts.purchaseDate, receipts.createdAt, receipts.id);
  return rows.map((row) => ({ ...row, category: names.get(row.category ?? '') ?? null }));
}

/** Oldest first, archived receipts included. */
export async function csvOf(range: DateRange, t: Translate): Promise<string> {
  return receiptsCsv(await readDb((db) => listReceiptsIn(db, range, t)));
}

export async function shareCsv(range: DateRange, t: Translate): Promise<void> {
  const period = range.from ? `${range.from} - ${range.to || today()}` : range.to || today();
  await shareFile({
    name: `${t('tabs.receipts')} ${period}.csv`,
    mimeType: 'text/csv',
    content: await csvOf(range, t),
  });
}
