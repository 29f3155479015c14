export { ReviewScreen as default } from '@/src/features/capture/presentation/screens/ReviewScreen';
