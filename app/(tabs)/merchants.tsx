export { MerchantListScreen as default } from '@/src/features/merchants/presentation/screens/MerchantListScreen';
