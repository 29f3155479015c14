import type { SellerDetails } from '@/src/utils/receiptParts';
import { withoutGaps } from '@/src/utils/withoutGaps';

import { says, type Line } from '../layout/lines';
import type { Parties } from '../parties/parties';
import type { Sheet } from '../Sheet';
import type { Finding, Purchase } from '../TextReader';
import { polish } from '../wording';
import { findContactLink } from './contactLinks';
import { findPhone } from './phone';

const VAT_NUMBER =
  /(?<![A-Z])(?:DE(?: ?\d){9}|ATU(?: ?\d){8}|FR ?[\dA-Z]{2}(?: ?\d){9}|BE ?[01](?:[ .]?\d){9}|GB(?: ?\d){9}|IE ?\d{7}[A-W][A-I]?|CHE[- ]?\d{3}\.?\d{3}\.?\d{3})(?! ?\d)/;

function findVatNumber(lines: readonly Line[], { buyerCells }: Parties): string | undefined {
  const cell = lines
    .filter((line) => VAT_NUMBER.test(line.text) && !says(line, 'buyer'))
    .flatMap(({ cells }) => cells)
    .find((one) => !buyerCells.has(one) && VAT_NUMBER.test(one.text));
  return VAT_NUMBER.exec(cell?.text ?? '')?.[0].replace(/[ .-]/g, '');
}

export function findSeller(
  sheet: Sheet,
  parties: Parties,
  merchant?: Finding<string>,
): Pick<Purchase, 'seller' | 'doubtfulDetails'> {
  const { address } = parties;
  const found = {
    address: address && {
      ...address,
      value: address.value
        .split(', ')
        .map((part) => polish(part, sheet.language, sheet.lines[0]!.source))
        .join(', '),
    },
    phone: findPhone(sheet, parties),
    email: findContactLink('email', parties, sheet.judge, merchant),
    website: findContactLink('website', parties, sheet.judge, merchant),
  };
  const details = Object.keys(found) as (keyof typeof found)[];
  const seller: SellerDetails = Object.fromEntries(details.map((detail) => [detail, found[detail]?.value]));
  return {
    seller: withoutGaps({ ...seller, vatNumber: findVatNumber(sheet.lines, parties) }),
    doubtfulDetails: details.filter((detail) => found[detail]?.doubtful),
  };
}
