import type { MailDraft } from '@/src/features/merchants/domain';
import type { OutgoingFile } from '@/src/infrastructure/files/shareFile';

export interface OutgoingMail extends MailDraft {
  to: string | null;
  files: OutgoingFile[];
}

/** Where the mail went. Only the composer takes the address and all files; the user adds the rest. */
export type Handover = 'composer' | 'shareSheet' | 'mailLink';
