export { ShareScreen as default } from '@/src/features/intake/presentation/screens/ShareScreen';
