export { MerchantEditorScreen as default } from '@/src/features/merchants/presentation/screens/MerchantEditorScreen';
