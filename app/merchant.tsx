export { MerchantPageScreen as default } from '@/src/features/merchants/presentation/screens/MerchantPageScreen';
