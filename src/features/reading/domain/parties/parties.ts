import { legibilityOf } from '../judging/legibility';
import type { Signs } from '../judging/model';
import { says, type Cell, type Line } from '../layout/lines';
import { recipientOn, senderOn, type Mailbox } from '../layout/mailHeaders';
import type { Sheet } from '../Sheet';
import type { Finding } from '../TextReader';
import { squeeze } from '../tokens/letters';
import { findAddressBlocks, type Party } from './addressBlocks';
import { captionedAsBuyer, captionOf, greets } from './captions';
import { findLinks, sharesName, type Link } from './links';

export interface Parties {
  /** Those that may be the seller, the likeliest first. */
  sellers: Party[];
  address?: Finding<string>;
  /** Where the page is a mail, whom it is from. */
  sender?: Mailbox;
  buyerCells: ReadonlySet<Cell>;
  /** Squeezed. */
  buyerNames: string[];
  /** Without the buyer's own. */
  links: Link[];
  /** It is wide and addressed to someone, unlike a till slip. */
  inLetter: boolean;
}

const MAIL_HEAD_ROWS = 14;

function trustIn({ pro, cell, address }: Party): Signs {
  return {
    pro: {
      headsSlip: pro.headsSlip!,
      withContact: Boolean(pro.phone || pro.website || pro.registerDetails),
    },
    contra: {
      ...legibilityOf(cell),
      noStreet: address.parts.length < 2,
    },
  };
}

const isSentTo = (line: Line): boolean =>
  says(line, 'sentTo') ||
  (line.previous !== undefined && says(line.previous, 'sentTo') && !line.previous.text.includes('@'));

/** A printed mail names the mailbox's owner at its top, in the shape of a sender. */
function correspondents(lines: readonly Line[]): { sender?: Mailbox; recipients: Mailbox[] } {
  const head = lines.slice(0, MAIL_HEAD_ROWS);
  const recipients = head.flatMap((line) => recipientOn(line) ?? []);
  const senders = head.flatMap((line) => senderOn(line) ?? []);
  return { sender: senders.at(-1), recipients: [...recipients, ...senders.slice(0, -1)] };
}

/** Tells the seller's blocks from the buyer's. */
export function findParties({ lines, margins, medium, judge }: Sheet): Parties {
  const cells = lines.flatMap((line) => line.cells);
  const inLetter = medium === 'letter';
  const { sender, recipients } = correspondents(lines);
  const links = findLinks([...lines, ...margins]);
  const parties = findAddressBlocks(lines, links, inLetter);
  const captioned = [...cells.flatMap(captionedAsBuyer), ...recipients.map(({ cell }) => cell)];
  const recipientNames = recipients.map(({ cell, start, end }) => squeeze(cell.line.text.slice(start, end)));
  const captionedNames = [...captioned.map(({ text }) => squeeze(text)), ...recipientNames].filter(Boolean);

  const open = parties.filter(({ caption, name }) =>
    caption ? caption === 'seller' : !captionedNames.includes(name),
  );
  // A letter is addressed to someone, so a bare block is the buyer's even without a caption.
  const isGreeted = ({ pro }: Party): boolean =>
    inLetter &&
    parties.length === 1 &&
    cells.some(greets) &&
    !(
      pro.nameInWebAddress ||
      pro.nameInMailAddress ||
      pro.registerDetails ||
      pro.website ||
      pro.phone ||
      pro.senderLine ||
      pro.sellerCaption
    );
  const verdict = judge('address', {
    candidates: open.filter((party) => !isGreeted(party)),
    agree: (one, other) => squeeze(one).slice(-12) === squeeze(other).slice(-12),
    trustIn,
  });
  const isSeller = (party: Party): boolean => {
    const best = verdict!.winner;
    const isSameFirm =
      party.name.slice(0, 6) === best.name.slice(0, 6) || party.address.parts[0] === best.address.parts[0];
    return !inLetter || isSameFirm || party.caption === 'seller' || party.address.lead !== '';
  };
  const sellers = verdict?.standings.map(({ candidate }) => candidate).filter(isSeller) ?? [];
  const buyers = parties.filter((party) => !sellers.includes(party));
  const buyerCells = new Set([...buyers.flatMap((party) => party.cells), ...captioned]);
  const buyerNames = [...buyers.map(({ name }) => name), ...recipientNames].filter((name) => name.length > 4);
  const isBuyers = (link: Link): boolean =>
    buyerCells.has(link.cell) ||
    (link.kind === 'mail' && isSentTo(link.cell.line)) ||
    recipients.some(({ address }) => address === link.text) ||
    (captionOf(link.cell.line.cells[0]!) === 'buyer' && link.cell.line.cells.length === 2) ||
    (link.kind === 'mail' &&
      buyerNames.some((name) => squeeze(link.text).includes(name) || sharesName(link, name)));
  return {
    sellers,
    address: verdict?.finding,
    sender,
    buyerCells,
    buyerNames,
    links: links.filter((link) => !isBuyers(link)),
    inLetter,
  };
}
