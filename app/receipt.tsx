import type { ReactElement } from 'react';

import { ShareActions } from '@/src/features/claims/presentation/components/ShareActions';
import { ReceiptDetailScreen } from '@/src/features/receipts/presentation/screens/ReceiptDetailScreen';

export default function ReceiptRoute(): ReactElement {
  return <ReceiptDetailScreen renderActions={(receipt) => <ShareActions receipt={receipt} />} />;
}
