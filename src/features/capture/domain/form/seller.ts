import { sellerEvidenceOf, shopEvidenceOf, type ShopEvidence } from '@/src/features/merchants/domain';
import type { Purchase } from '@/src/features/reading/domain';
import type { Receipt } from '@/src/features/receipts/domain';
import type { SellerDetails, SellerEvidence } from '@/src/utils/receiptParts';

import type { Draft } from '../draft';
import { valueOf } from '../receiptForm';
import type { FormState, SellerState } from './FormState';
import type { Tally } from './tally';

const DETAILS: (keyof SellerDetails)[] = ['address', 'phone', 'email', 'website', 'vatNumber'];

/** A marketplace's own order page is filed under the marketplace, and names who sold. */
export const sellerNameIn = ({ soldBy, fields }: Purchase): string | undefined =>
  soldBy ?? fields.merchant?.value;

export function sellerStateOf({ input }: Draft, tally: Tally, saved: Receipt | null): SellerState {
  const { fields, seller, doubtfulDetails, marketplace, soldBy } = tally.purchase;
  const before = saved?.seller;
  const read = {
    printedName: sellerNameIn(tally.purchase),
    marketplace: marketplace ?? (soldBy && fields.merchant?.value),
    details: seller,
  };
  // The same seller's details were ticked or left out when the receipt was saved.
  const isAsBefore = before && (!tally.replacesSaved || before.printedName === read.printedName);
  const evidence = isAsBefore ? { ...before, details: { ...seller, ...before.details } } : read;
  const details = DETAILS.flatMap((name) => {
    const value = evidence.details[name];
    if (!value) return [];
    const wasTicked = isAsBefore ? name in before.details : undefined;
    const doubtful = !wasTicked && doubtfulDetails.includes(name);
    return { name, value, doubtful, ticked: input.details[name] ?? wasTicked ?? !doubtful };
  });
  return { printedName: evidence.printedName, marketplace: evidence.marketplace, details };
}

/** What the form says about its shop, without the details that are unticked. */
export function shopEvidenceIn({
  seller: { details, printedName, marketplace },
  texts,
}: FormState): ShopEvidence {
  const ticked = details.filter((detail) => detail.ticked).map(({ name, value }) => [name, value]);
  return {
    printedName,
    marketplace,
    seller: Object.fromEntries(ticked),
    url: valueOf('orderUrl', texts.orderUrl),
  };
}

/** An edit that leaves the seller as it was keeps the clues that were saved with it. */
export function sellerToSave(form: FormState, saved: Receipt | null): SellerEvidence | null {
  const evidence = sellerEvidenceOf(shopEvidenceIn(form));
  const before = saved && sellerEvidenceOf(shopEvidenceOf(saved.seller, saved.orderUrl));
  return saved && JSON.stringify(before) === JSON.stringify(evidence) ? saved.seller : evidence;
}
