import type { ReactElement } from 'react';

import { BackupService } from '@/src/features/backup/presentation';
import { CaptureService } from '@/src/features/capture/presentation';
import { ShareService } from '@/src/features/intake/presentation';
import { PdfEngineMount } from '@/src/infrastructure/pdf/PdfEngineMount';
import { ReceiptService } from '@/src/features/receipts/presentation';
import { ReminderService } from '@/src/features/reminders/presentation';
import { SyncService } from '@/src/features/sync/presentation';

/** The parts that work in the background for as long as the app is open. */
export function AppServices(): ReactElement {
  return (
    <>
      <PdfEngineMount />

      <ReminderService />

      <ReceiptService />

      <CaptureService />

      <ShareService />

      <SyncService />

      <BackupService />
    </>
  );
}
