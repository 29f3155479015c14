export { PageImage, type Size } from './components/PageImage';
export { ReceiptCard } from './components/ReceiptCard';
export { ReceiptService } from './ReceiptService';
