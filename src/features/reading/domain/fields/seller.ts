import type { SellerDetails } from '@/src/utils/receiptParts';

import { weigh } from '../evidence';
import { says, type Line } from '../layout/lines';
import { sharesName, type Link } from '../parties/links';
import type { Parties, Setting } from '../parties/parties';
import { highest } from '../statistics';
import { squeeze } from '../tokens/letters';
import { polish } from '../wording';
import { findPhone } from './phone';

const LINK_WEIGHTS = {
  sharesName: 3,
  isTheName: 2,
  withSellersAddress: 1.5,
  inHead: 1,
  startsWithWww: 2,
  repeated: 1,
  businessMailbox: 1,
  laterPage: -1.5,
};
const LEAST_FOR_LINK = 1;
const HEAD_ROWS = 10;
const BUSINESS_MAILBOX =
  /^(?:info|[ck]onta[ck]t|service|support|shop|sales|billing|office|hello|help|mail|accounts)/;
const VAT_NUMBER =
  /(?<![A-Z])(?:DE(?: ?\d){9}|ATU(?: ?\d){8}|FR ?[\dA-Z]{2}(?: ?\d){9}|BE ?[01](?:[ .]?\d){9}|GB(?: ?\d){9}|IE ?\d{7}[A-W][A-I]?|CHE[- ]?\d{3}\.?\d{3}\.?\d{3})(?! ?\d)/;

function findLink(
  kind: Link['kind'],
  { links, sellers }: Parties,
  merchantKey: string,
  firstPage?: number,
): string | undefined {
  const candidates = links
    .filter((link) => link.kind === kind)
    .map((link) => ({
      link,
      score: weigh(LINK_WEIGHTS, {
        sharesName: sharesName(link, merchantKey),
        isTheName: link.key === merchantKey,
        withSellersAddress: sellers.some(({ cells }) => cells.some(({ line }) => line === link.cell.line)),
        inHead: link.cell.line.row < HEAD_ROWS && kind === 'web',
        startsWithWww: link.text.startsWith('www.'),
        repeated:
          kind === 'web' &&
          link.cell.line.page === firstPage &&
          links.some((other) => other !== link && other.host === link.host),
        businessMailbox: kind === 'mail' && BUSINESS_MAILBOX.test(link.text),
        laterPage: kind === 'web' && link.cell.line.page !== firstPage,
      }),
    }));
  const best = highest(candidates, ({ score }) => score);
  return best && best.score >= LEAST_FOR_LINK ? best.link.text : undefined;
}

function findVatNumber(lines: readonly Line[], { buyerCells }: Parties): string | undefined {
  const cell = lines
    .filter((line) => VAT_NUMBER.test(line.text) && !says(line, 'buyer'))
    .flatMap(({ cells }) => cells)
    .find((one) => !buyerCells.has(one) && VAT_NUMBER.test(one.text));
  return VAT_NUMBER.exec(cell?.text ?? '')?.[0].replace(/[ .-]/g, '');
}

export function findSeller({ lines, parties, language, country }: Setting, merchant = ''): SellerDetails {
  const key = squeeze(merchant);
  return {
    address: (
      parties.sellers.find(({ name }) => key.length > 3 && name.includes(key)) ?? parties.sellers[0]
    )?.address.parts
      .map((part) => polish(part, language))
      .join(', '),
    phone: findPhone(lines, parties, country),
    email: findLink('mail', parties, key, lines[0]?.page),
    website: findLink('web', parties, key, lines[0]?.page),
    vatNumber: findVatNumber(lines, parties),
  };
}
