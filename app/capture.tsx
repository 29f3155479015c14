export { CaptureSheetScreen as default } from '@/src/features/capture/presentation/screens/CaptureSheetScreen';
