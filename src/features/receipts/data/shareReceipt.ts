import { eq } from 'drizzle-orm';

import { deadlinesOf } from '@/src/features/reminders/domain/deadlines';
import { readDb } from '@/src/infrastructure/database/database';
import { merchants } from '@/src/infrastructure/database/schema';
import { extensionOf } from '@/src/infrastructure/files/attachmentFiles';
import { documentFiles } from '@/src/infrastructure/files/documentFiles';
import { shareFile } from '@/src/infrastructure/files/shareFile';
import type { Locale } from '@/src/infrastructure/localization/locale';
import { Failure } from '@/src/utils/failure';

import { fileNameOf } from '../domain/fileName';
import type { Attachment, Receipt } from '../domain/receipt';
import { summaryHtml } from '../domain/summaryHtml';
import { inlineImage } from './inlineImage';
import { pageContentOf } from './pageImages';
import { sharePrinted } from './sharePrinted';

// Small print stays legible when the reader zooms in, and the PDF stays small enough to mail.
const PDF_PAGE_WIDTH = 1600;
const MAX_IMAGE_PIXELS = 4_000_000;

/** A receipt can arrive through sync before its files do. */
async function requireFile(localPath: string): Promise<void> {
  if (!(await documentFiles.exists(localPath))) throw new Failure('page-missing');
}

async function firstPageDataUri({ kind, localPath, mimeType }: Attachment): Promise<string | null> {
  await requireFile(localPath);
  const { uri } = await pageContentOf({ kind, localPath, pageIndex: 0 }, PDF_PAGE_WIDTH);
  if (!uri) return null;
  // As a JPEG, the transparent ground of a PNG would turn black.
  const format = mimeType === 'image/png' ? 'png' : 'jpeg';
  return inlineImage(uri, { format, quality: 0.85, maxPixels: MAX_IMAGE_PIXELS });
}

async function contactLinesOf(merchantId: string | null): Promise<string[]> {
  const { address, phone, email, website } = merchants;
  const [contact = {}] = await readDb((db) =>
    db
      .select({ address, phone, email, website })
      .from(merchants)
      .where(eq(merchants.id, merchantId ?? '')),
  );
  return Object.values(contact).filter((line) => typeof line === 'string');
}

/** The order link stays out: such links often hold access tokens. */
export async function shareSummary(receipt: Receipt, locale: Locale): Promise<void> {
  const { t, language, formatDate, formatMoney } = locale;
  const { merchantId, merchantName, product, amount, currency, purchaseDate, orderNumber, pages } = receipt;
  const { warrantyEnd } = deadlinesOf(receipt);
  const [first] = pages;
  const pageCount = pages.reduce((sum, file) => sum + file.pageCount, 0);

  const facts = [
    ['product', product],
    ['amount', amount !== null && formatMoney(amount, currency)],
    ['purchaseDate', formatDate(purchaseDate)],
    ['orderNumber', orderNumber],
    ['warrantyEnd', warrantyEnd && formatDate(warrantyEnd)],
  ] as const;

  const dataUri = first && (await firstPageDataUri(first));
  const html = summaryHtml({
    language,
    title: t('receipts.summary.title'),
    heading: merchantName ?? product,
    contactLines: await contactLinesOf(merchantId),
    facts: facts.flatMap(([name, value]) => (value ? [{ label: t(`receipts.facts.${name}`), value }] : [])),
    image: dataUri
      ? {
          dataUri,
          caption: t('receipts.pageOf', { page: 1, pages: pageCount }),
        }
      : null,
  });
  await sharePrinted(html, fileNameOf(receipt, t('receipts.summary.fileName')));
}

/** `part` tells the files of one receipt apart, as in "Page 2". */
export async function shareOriginal(receipt: Receipt, file: Attachment, part?: string): Promise<void> {
  await requireFile(file.localPath);
  await shareFile({
    name: `${fileNameOf(receipt, part)}.${extensionOf(file.mimeType)}`,
    mimeType: file.mimeType,
    content: await documentFiles.read(file.localPath),
  });
}
