import { brandAtHost } from '@/src/shops/brands';

import type { Judge } from '../judging/judge';
import { legibilityOf } from '../judging/legibility';
import { sharesName, type Link } from '../parties/links';
import type { Parties } from '../parties/parties';
import { isNearly } from '../parties/recognition';
import { areAlike } from '../parties/witnesses';
import type { Finding } from '../TextReader';
import { foldInPlace, squeeze } from '../tokens/letters';

const HEAD_ROWS = 10;
const BUSINESS_MAILBOX =
  /^(?:info|[ck]onta[ck]t|\w*service|support|shop|sales|billing|office|hello|help|mail|accounts|kunden)/;
const UNATTENDED = /no.?reply|do.?not.?reply|ne.?pas.?repondre|bestaetigung|confirm/;

/** OCR misreads small print more often than a name that the page bears out: "manoprix.fr" on a slip of Monoprix. */
function mended(link: Link, merchant?: Finding<string>): Link {
  if (!merchant || merchant.doubtful || link.cell.line.source !== 'ocr' || brandAtHost(link.host))
    return link;
  const name = merchant.value.toLowerCase().replace(/'/g, '');
  const joint = link.label.includes('-') ? '-' : '';
  const spellings = [name.replace(/[äöü]/g, '$&e'), name].map((spelling) =>
    (foldInPlace(spelling).match(/[a-z\d]+/g) ?? []).join(joint),
  );
  const mend = (text: string, label: string): string => text.replace(`${link.label}.`, `${label}.`);
  // A small shop's domain may add or drop a letter on purpose.
  const label = spellings.find(
    (one) =>
      (one.length === link.label.length && isNearly(one, link.label)) ||
      (areAlike(one, link.label) && brandAtHost(mend(link.host, one))),
  );
  if (!label || spellings.includes(link.label)) return link;
  return { ...link, text: mend(link.text, label), host: mend(link.host, label), label, key: squeeze(label) };
}

const siteOf = (text: string): string => text.replace(/^www\./, '');

/** The seller's website or mail address. */
export function findContactLink(
  field: 'website' | 'email',
  { links: printed, sellers, sender, inLetter }: Parties,
  judge: Judge,
  merchant?: Finding<string>,
): Finding<string> | undefined {
  const merchantKey = squeeze(merchant?.value ?? '');
  const links = printed.map((link) => mended(link, merchant));
  const isBesideSeller = ({ cell }: Link): boolean =>
    sellers.some(({ cells }) => cells.some(({ line }) => line === cell.line));
  const holdsName = ({ text }: Link): boolean =>
    merchantKey.length > 3 && squeeze(text).includes(merchantKey);
  // Small shops have their mail with a mail service, but so do most buyers. A till slip names no buyer.
  const isSellersAtAService = (link: Link): boolean =>
    holdsName(link) || (field === 'email' && (isBesideSeller(link) || (sellers.length > 0 && !inLetter)));
  const candidates = links
    .filter((link) => link.kind === (field === 'email' ? 'mail' : 'web'))
    .filter((link) => link.key !== '' || isSellersAtAService(link))
    .map((link, index) => {
      const { text, host, cell, key, label } = link;
      const pro = {
        sharesName: sharesName(link, merchantKey) || holdsName(link),
        isTheName: squeeze(label) === merchantKey,
        withSellersAddress: isBesideSeller(link),
        inHead: cell.line.row < HEAD_ROWS,
        first: index === 0,
        labelled: field === 'email' && /mail\W*$/.test(cell.line.folded.split(text.split('@')[0]!)[0]!),
        startsWithWww: text.startsWith('www.'),
        hostRepeated: links.some((other) => other !== link && other.key !== '' && other.label === label),
        businessMailbox: field === 'email' && BUSINESS_MAILBOX.test(text),
        sendsTheMail: cell.line === sender?.cell.line,
      };
      const contra = {
        laterPage: cell.line.page > links[0]!.cell.line.page,
        subdomain: !siteOf(host).startsWith(label),
        unattended: UNATTENDED.test(text),
        personal: field === 'email' && /^[a-z]+\.[a-z]+@/.test(text),
        freeMail: key === '',
      };
      return { value: text, cell, pro, contra };
    });
  return judge(field, {
    candidates,
    agree: (one, other) => siteOf(one) === siteOf(other),
    trustIn: ({ cell, pro, contra }) => ({
      pro: {
        sharesName: pro.sharesName,
        isTheName: pro.isTheName,
        withSellersAddress: pro.withSellersAddress,
        hostRepeated: pro.hostRepeated,
        businessMailbox: pro.businessMailbox,
      },
      contra: {
        ...legibilityOf(cell),
        subdomain: contra.subdomain,
        strangerInLetter: inLetter && !pro.sharesName && !pro.withSellersAddress,
      },
    }),
  })?.finding;
}
