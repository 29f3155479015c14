export { PileScreen as default } from '@/src/features/capture/presentation/screens/PileScreen';
