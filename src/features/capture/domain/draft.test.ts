import { editDraftOf, pagesKeyOf, pagesToSave, withoutPage, withPage, withPageMoved } from './draft';
import { blank, file, savedReceipt } from './testing/drafts';

const three = ['a', 'b', 'c'].reduce((draft, id) => withPage(draft, file(id)), blank());

test('pages are added, moved, replaced and removed', () => {
  expect(pagesKeyOf(three.pages)).toBe('a,b,c');
  expect(pagesKeyOf(withPageMoved(three, 'c', -1).pages)).toBe('a,c,b');
  expect(pagesKeyOf(withPageMoved(three, 'a', 1).pages)).toBe('b,a,c');
  expect(withPageMoved(three, 'a', -1)).toBe(three);
  expect(pagesKeyOf(withPage(three, file('d'), 'b').pages)).toBe('a,d,c');
  expect(pagesKeyOf(withoutPage(three, 'a').pages)).toBe('b,c');
});

test('the page limit counts over all files', () => {
  const full = withPage(three, file('pdf', { pageCount: 197 }));
  expect(() => withPage(full, file('d'))).toThrow('too-many-pages');
});

test('a saved receipt is read again for a new file, and not for a new order', () => {
  const edit = editDraftOf(savedReceipt({ pages: three.pages }), 'en');
  expect(withPageMoved(edit, 'a', 1).reading).toBe('settled');
  expect(withPage(edit, file('d')).reading).toBe('due');
});

test('an edit keeps the page that another device added meanwhile, and not the one that it removed', () => {
  const edit = withoutPage(editDraftOf(savedReceipt({ pages: three.pages }), 'en'), 'b');
  expect(pagesKeyOf(pagesToSave(edit, [...three.pages, file('d')]))).toBe('a,c,d');
});
