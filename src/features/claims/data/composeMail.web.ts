import { mailLink } from '@/src/features/merchants/domain';
import { shareFile } from '@/src/infrastructure/files/shareFile';
import { handOver } from '@/src/infrastructure/links/handOver';

import type { Handover, OutgoingMail } from './OutgoingMail';

/** A mail link takes no files, so they are downloaded. expo-mail-composer's link would turn spaces into "+". */
export async function composeMail({ to, files, ...draft }: OutgoingMail): Promise<Handover> {
  for (const file of files) await shareFile(file);
  await handOver(mailLink(to ?? '', draft));
  return 'mailLink';
}
