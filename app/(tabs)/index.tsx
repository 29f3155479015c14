import type { ReactElement } from 'react';

import { WaitingReceipts } from '@/src/features/capture/presentation/components/WaitingReceipts';
import { ReceiptListScreen } from '@/src/features/receipts/presentation/screens/ReceiptListScreen';
import { SyncNotices } from '@/src/features/sync/presentation/components/SyncNotices';
import { usePullToSync } from '@/src/features/sync/presentation/useSyncOverview';

const NOTICE = (
  <>
    <WaitingReceipts />
    <SyncNotices />
  </>
);

export default function Receipts(): ReactElement {
  return <ReceiptListScreen notice={NOTICE} onRefresh={usePullToSync()} />;
}
