import type { ReactElement } from 'react';

import { attachLostFiles } from '@/src/features/capture/data';
import { ShareActions } from '@/src/features/claims/presentation';
import { ReceiptDetailScreen } from '@/src/features/receipts/presentation/screens/ReceiptDetailScreen';

export default function ReceiptRoute(): ReactElement {
  return (
    <ReceiptDetailScreen
      attachLostFiles={attachLostFiles}
      renderActions={(receipt) => <ShareActions receipt={receipt} />}
    />
  );
}
