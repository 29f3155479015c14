/** Also escapes what encodeURIComponent leaves: Android's maps read brackets as a pin's label. */
function encodeForLink(text: string): string {
  return encodeURIComponent(text).replace(
    /[!'()*]/g,
    (mark) => `%${mark.charCodeAt(0).toString(16).toUpperCase()}`,
  );
}

const EXTENSION = /\s*(?:ext\.?|x|poste|dw\.?|durchwahl)\s*(\d+)\s*$/i;

export function callLink(phone: string): string {
  const extension = EXTENSION.exec(phone)?.[1];
  const number = phone
    .replace(EXTENSION, '')
    // In "+49 (0)30 …" the zero is dialled only without the country's prefix.
    .replace(/^(\D*(?:\+|00) ?\d{1,3}[\s).-]*)\(0\)/, '$1');
  const plus = /^\D*\+/.test(number) ? '+' : '';
  // A comma is the pause that both platforms' dialers know.
  return `tel:${plus}${number.replace(/\D/g, '')}${extension ? `,${extension}` : ''}`;
}

export interface MailDraft {
  subject: string;
  body: string;
}

export function mailLink(email: string, draft?: MailDraft): string {
  const link = `mailto:${email.split('@').map(encodeForLink).join('@')}`;
  if (!draft) return link;
  return `${link}?subject=${encodeForLink(draft.subject)}&body=${encodeForLink(draft.body.replace(/\r?\n/g, '\r\n'))}`;
}

export function mapLink(searchPrefix: string, address: string): string {
  return (
    searchPrefix +
    encodeForLink(
      address
        .split('\n')
        .map((line) => line.replace(/,\s*$/, '').trim())
        .filter(Boolean)
        .join(', '),
    )
  );
}
