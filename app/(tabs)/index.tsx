import type { ReactElement } from 'react';

import { WaitingReceipts } from '@/src/features/capture/presentation';
import { ReceiptListScreen } from '@/src/features/receipts/presentation/screens/ReceiptListScreen';
import { SyncNotices, usePullToSync } from '@/src/features/sync/presentation';

const NOTICE = (
  <>
    <WaitingReceipts />
    <SyncNotices />
  </>
);

export default function Receipts(): ReactElement {
  return <ReceiptListScreen notice={NOTICE} onRefresh={usePullToSync()} />;
}
