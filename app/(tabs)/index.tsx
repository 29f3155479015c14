import type { ReactElement } from 'react';

import { ReceiptListScreen } from '@/src/features/receipts/presentation/screens/ReceiptListScreen';
import { SyncNotices } from '@/src/features/sync/presentation/components/SyncNotices';
import { usePullToSync } from '@/src/features/sync/presentation/useSyncOverview';

const NOTICE = <SyncNotices />;

export default function Receipts(): ReactElement {
  return <ReceiptListScreen notice={NOTICE} onRefresh={usePullToSync()} />;
}
