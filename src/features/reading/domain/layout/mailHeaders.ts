import { means, says, type Cell, type Line } from './lines';

/** A name and an address, as a mail program shows a correspondent. */
export interface Mailbox {
  cell: Cell;
  /** Where the name starts on the line, after any caption. */
  start: number;
  /** Where the address starts, or else the end of the cell. */
  end: number;
  address?: string;
}

const ADDRESS = /[<[(]? ?(?:mailto:)?([\w.+*-]{1,64} ?@ ?[\w-]+(?:\.[\w-]+)+)/;
/** A header has its other fields within this many rows of its sender. */
const HEADER_ROWS = 4;

type Caption = 'sender' | 'addressee' | 'subject' | 'date';

/** Where the value of a header field starts. Some programs print no colon. */
function afterCaption(line: Line, caption: Caption): number | undefined {
  const [first] = line.phrases;
  if (!first || first.start > 2 || !means(first, caption)) return undefined;
  const gap = /^ ?:\s*|^\s+/.exec(line.text.slice(first.end))?.[0];
  const isField = gap !== undefined && (gap.includes(':') || line.text.includes('@'));
  return isField ? first.end + gap.length : undefined;
}

function mailboxFrom(line: Line, start: number): Mailbox | undefined {
  const cell = line.cells.find(({ end }) => end > start);
  if (!cell) return undefined;
  const match = ADDRESS.exec(line.folded.slice(start));
  const end = Math.min(cell.end, match ? start + match.index : cell.end);
  return { cell, start, end, address: match?.[1]!.replace(/ /g, '') };
}

export function recipientOn(line: Line): Mailbox | undefined {
  const start = afterCaption(line, 'addressee');
  return start !== undefined && line.text.includes('@') ? mailboxFrom(line, start) : undefined;
}

export const isSubject = (line: Line): boolean => afterCaption(line, 'subject') !== undefined;

const isToMe = (line?: Line): boolean =>
  line !== undefined && line.phrases[0]?.start === 0 && means(line.phrases[0], 'toMe');

function hasHeaderBeside(line: Line): boolean {
  let [above, below] = [line.previous, line.next];
  for (let step = 0; step < HEADER_ROWS; step++, above = above?.previous, below = below?.next) {
    if ([above, below].some((other) => other && (isSubject(other) || recipientOn(other)))) return true;
  }
  return false;
}

/** The sender that a line of a mail's header names. "From:" over an invoice's address is none. */
export function senderOn(line: Line): Mailbox | undefined {
  if (isToMe(line.next)) return mailboxFrom(line, 0);
  const start = afterCaption(line, 'sender');
  if (start !== undefined)
    return /<.*@/.test(line.text) || hasHeaderBeside(line) ? mailboxFrom(line, start) : undefined;
  const isBracketed = line.text.includes('<') && /^[^:@<]{2,60}<[^<]+@/.test(line.cells[0]!.text);
  return isBracketed && !recipientOn(line) ? mailboxFrom(line, 0) : undefined;
}

export function isHeaderLine(line: Line): boolean {
  return (
    isSubject(line) || isToMe(line) || says(line, 'mailbox') || Boolean(recipientOn(line) ?? senderOn(line))
  );
}
