import { documentPicker, willPickDocuments } from '@/test/support/standIns/capture';

import { pickPdfs } from './documentPicker';

test('iOS’s copy of a picked document is to be removed, and Android’s original never', async () => {
  willPickDocuments({ name: 'Rechnung.pdf', bytes: '%PDF' });
  expect(await pickPdfs()).toMatchObject([{ name: 'Rechnung.pdf', temporary: true }]);

  const originals = ['content://downloads/tmp/a-Inbox/7', 'file:///storage/emulated/0/Download/a.pdf'];
  documentPicker.getDocumentAsync.mockResolvedValueOnce({ assets: originals.map((uri) => ({ uri })) });
  expect((await pickPdfs()).map(({ temporary }) => temporary)).toEqual([false, false]);
});
