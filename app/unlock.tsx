export { UnlockScreen as default } from '@/src/features/unlock/presentation/screens/UnlockScreen';
