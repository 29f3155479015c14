export { ReceiptListScreen as default } from '@/src/features/receipts/presentation/screens/ReceiptListScreen';
