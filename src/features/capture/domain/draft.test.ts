import { editDraftOf, pagesKeyOf, pagesToSave, withoutPage, withPage, withPageMoved } from './draft';
import { blank, file } from './testing/drafts';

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

test('an edit changes only the pages that it touched, whatever another device did meanwhile', () => {
  const [a, b] = three.pages;
  const edit = editDraftOf(three);
  expect(pagesKeyOf(pagesToSave(edit, [b, a]))).toBe('b,a');
  expect(pagesKeyOf(pagesToSave(withoutPage(edit, 'b'), [a, b, file('d')]))).toBe('a,d');
});
