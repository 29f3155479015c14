import type { Line } from '../layout/lines';

const LABELLED =
  /(?<![a-z])(?:imei(?: ?[12](?!\d))?(?:\/meid)?|serial(?: ?(?:numbers?|no|nr))?|serien ?-?(?:nummern?|nr)|ser\.? ?-?nr|(?:n[°o]?|numero) ?(?:de )?serie|s\/n|n\/s|snr?(?![a-z]))(?:\([sn]\))?[\s.:#(]*/;
/** Blocks of capitals and figures. A block after a space counts only if it has a figure. */
const SERIAL = /^[A-Z\d][A-Za-z\d/-]*(?: (?=[A-Z]*\d)[A-Z\d-]+(?![\w.,]))*/;
/** German tills print the serial numbers of their own parts. */
const OF_THE_TILL = /\btse\b|kasse|sicherheits|signatur|terminal|invoice|rechnung/;
const SHORTEST = 5;
const LONGEST = 30;

/** A serial number or an IMEI that the line labels. It may stand on the next line. */
export function serialOn({ folded, text, next }: Line): string | undefined {
  const label = LABELLED.exec(folded);
  if (!label || OF_THE_TILL.test(folded)) return undefined;
  const rest = text.slice(label.index + label[0].length) || (next?.text ?? '');
  const serial = SERIAL.exec(rest)?.[0] ?? '';
  return /\d/.test(serial) && serial.length >= SHORTEST && serial.length <= LONGEST ? serial : undefined;
}
