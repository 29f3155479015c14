export { PileScreen as default } from '@/src/features/capture/presentation/pile/PileScreen';
