import type { ReactElement } from 'react';

import { BackupService } from '@/src/features/backup/presentation/BackupService';
import { CaptureService } from '@/src/features/capture/presentation/CaptureService';
import { ShareService } from '@/src/features/intake/presentation/ShareService';
import { PdfEngineMount } from '@/src/infrastructure/pdf/PdfEngineMount';
import { ReceiptService } from '@/src/features/receipts/presentation/ReceiptService';
import { ReminderService } from '@/src/features/reminders/presentation/ReminderService';
import { SyncService } from '@/src/features/sync/presentation/SyncService';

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
