import { sellerContactOf } from '@/src/features/merchants/data';
import { CONTACT_FIELDS } from '@/src/features/merchants/domain';
import { pageContentOf } from '@/src/features/receipts/data';
import { fileNameOf, type Attachment, type Receipt } from '@/src/features/receipts/domain';
import { deadlinesOf } from '@/src/features/reminders/domain';
import { readDb } from '@/src/infrastructure/database/database';
import { readCheckedFile } from '@/src/infrastructure/files/checkedFiles';
import type { Locale } from '@/src/infrastructure/localization/locale';
import { marketplaceSaleOf } from '@/src/shops/marketplaceSale';

import { summaryHtml, type Summary, type SummaryPage } from '../domain/summaryHtml';
import { inlineImage } from './inlineImage';
import { sharePrinted } from './sharePrinted';

// Small print stays legible when the reader zooms in, and the PDF stays small enough to mail.
const PDF_PAGE_WIDTH = 1600;
const MAX_IMAGE_PIXELS = 4_000_000;

async function firstPageOf(file: Attachment): Promise<SummaryPage> {
  const { kind, localPath, mimeType } = file;
  await readCheckedFile(file);
  const page = await pageContentOf({ kind, localPath, pageIndex: 0 }, PDF_PAGE_WIDTH);
  if (page.text !== undefined) return { text: page.text };
  // As a JPEG, the transparent ground of a PNG would turn black.
  const format = mimeType === 'image/png' ? 'png' : 'jpeg';
  return { dataUri: await inlineImage(page.uri, { format, quality: 0.85, maxPixels: MAX_IMAGE_PIXELS }) };
}

function factsOf(receipt: Receipt, { t, formatDate, formatMoney }: Locale): Summary['facts'] {
  const { product, amount, currency, purchaseDate, orderNumber, items } = receipt;
  const { warrantyEnd } = deadlinesOf(receipt);
  const serials = items.flatMap(({ name, serial }) =>
    serial ? (items.length > 1 ? t('merchants.mail.line', { label: name, value: serial }) : serial) : [],
  );
  const invoices = receipt.subTotals.flatMap((invoice, index) =>
    invoice.leftOut
      ? []
      : {
          label: t('receipts.facts.invoice', { number: invoice.number ?? index + 1 }),
          value: formatMoney(invoice.amount, invoice.currency ?? currency),
        },
  );
  return [
    { label: t('receipts.facts.product'), value: product },
    { label: t('claims.facts.serial'), value: serials.join('\n') },
    ...(invoices.length > 1 ? invoices : []),
    { label: t('receipts.facts.amount'), value: amount === null ? '' : formatMoney(amount, currency) },
    { label: t('receipts.facts.purchaseDate'), value: formatDate(purchaseDate) },
    { label: t('receipts.facts.orderNumber'), value: orderNumber ?? '' },
    { label: t('receipts.facts.warrantyEnd'), value: warrantyEnd ? formatDate(warrantyEnd) : '' },
  ].filter(({ value }) => value !== '');
}

/** The order link stays out: such links often hold access tokens. */
export async function shareSummary(receipt: Receipt, locale: Locale): Promise<void> {
  const { t, language } = locale;
  const [first] = receipt.pages;
  const pages = receipt.pages.reduce((sum, file) => sum + file.pageCount, 0);
  const sale = marketplaceSaleOf(receipt);
  const seller = await readDb((db) => sellerContactOf(db, receipt));
  const html = summaryHtml({
    language,
    title: t('receipts.summary.title'),
    heading: sale ? t('merchants.soldBy', { ...sale }) : (receipt.merchantName ?? receipt.product),
    contactLines: CONTACT_FIELDS.flatMap((field) => seller[field] ?? []),
    facts: factsOf(receipt, locale),
    page: first ? { ...(await firstPageOf(first)), caption: t('receipts.pageOf', { page: 1, pages }) } : null,
  });
  await sharePrinted(html, fileNameOf(receipt, t('receipts.summary.fileName')));
}
