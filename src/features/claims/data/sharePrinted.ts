import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { shareFile } from '@/src/infrastructure/files/shareFile';

const A4_POINTS = { width: 595, height: 842 };

/** Makes a PDF of the page and opens the share sheet. `name` has no extension. */
export async function sharePrinted(html: string, name: string): Promise<void> {
  // Without `textZoom`, Android prints at the system's text size.
  const printed = new File((await printToFileAsync({ html, ...A4_POINTS, textZoom: 100 })).uri);
  const content = await printed.bytes();
  printed.delete();
  await shareFile({ name: `${name}.pdf`, mimeType: 'application/pdf', content });
}
