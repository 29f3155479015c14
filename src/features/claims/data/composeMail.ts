import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { Share } from 'react-native';

import { outgoingCopyOf } from '@/src/infrastructure/files/shareFile';

import type { Handover, OutgoingMail } from './OutgoingMail';

/** Opens the system's mail composer. An iPhone has it only with an account in Apple's Mail, so else the share sheet. */
export async function composeMail({ to, subject, body, files }: OutgoingMail): Promise<Handover> {
  const attachments = files.map(outgoingCopyOf);
  if (await isAvailableAsync()) {
    await composeAsync({ recipients: to ? [to] : [], subject, body, attachments });
    return 'composer';
  }
  // Unlike expo-sharing, this sheet takes a text, and on iOS one file with it.
  await Share.share(
    { title: subject, message: body, url: attachments[0] },
    { subject, dialogTitle: subject },
  );
  return 'shareSheet';
}
