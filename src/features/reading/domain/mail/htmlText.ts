import { compile, type DomNode, type FormatCallback } from 'html-to-text';

/** A row with more text than this only arranges the mail: its cells are no label and value. */
const MAX_ROW_CHARACTERS = 400;
const MAX_DEPTH = 200;
const MAX_INPUT_CHARACTERS = 2_000_000;

const lengths = new WeakMap<DomNode, number>();

function lengthOf(node: DomNode, depth = 0): number {
  if (node.type === 'text') return node.data?.trim().length ?? 0;
  if (node.type !== 'tag' || depth > MAX_DEPTH) return 0;
  const length =
    lengths.get(node) ?? node.children.reduce((sum, child) => sum + lengthOf(child, depth + 1), 0);
  lengths.set(node, length);
  return length;
}

/** Mails are tables within tables. Only a short row of several cells is set side by side. */
const row: FormatCallback = (element, walk, builder) => {
  const cells = element.children.filter((cell) => lengthOf(cell) > 0);
  if (cells.length < 2 || lengthOf(element) > MAX_ROW_CHARACTERS) return walk(cells, builder);
  builder.openTable();
  builder.openTableRow();
  for (const cell of cells) {
    builder.openTableCell();
    walk([cell], builder);
    builder.closeTableCell();
  }
  builder.closeTableRow();
  builder.closeTable({
    leadingLineBreaks: 1,
    trailingLineBreaks: 1,
    tableToString: ([texts = []]) => sideBySide(texts.map(({ text }) => text)),
  });
};

function sideBySide(cells: readonly string[]): string {
  const columns = cells.map((cell) => cell.split('\n').filter((line) => line.trim() !== ''));
  const widths = columns.map((lines) => Math.max(0, ...lines.map((line) => line.length)));
  return Array.from({ length: Math.max(...columns.map((lines) => lines.length)) }, (_, index) =>
    columns.map((lines, column) => (lines[index] ?? '').padEnd(widths[column]!)).join('   '),
  ).join('\n');
}

const TIGHT = { leadingLineBreaks: 1, trailingLineBreaks: 1 };
const UNSEEN = ['img', 'head', 'title', '[hidden]', '[style*="display:none"]', '[style*="display: none"]'];

/** The words that a mail's HTML shows. No address in it is kept, fetched or run. */
export const textOfHtml = compile({
  wordwrap: false,
  limits: { maxDepth: MAX_DEPTH, maxInputLength: MAX_INPUT_CHARACTERS },
  formatters: { row },
  selectors: [
    ...UNSEEN.map((selector) => ({ selector, format: 'skip' })),
    ...['table', 'td', 'th', 'p', 'blockquote'].map((selector) => ({
      selector,
      format: 'block',
      options: TIGHT,
    })),
    ...[1, 2, 3, 4, 5, 6].map((level) => ({ selector: `h${level}`, format: 'block' })),
    { selector: 'a', format: 'inline' },
    { selector: 'hr', format: 'block' },
    { selector: 'tr', format: 'row' },
  ],
});
