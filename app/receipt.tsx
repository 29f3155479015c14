export { ReceiptDetailScreen as default } from '@/src/features/receipts/presentation/screens/ReceiptDetailScreen';
