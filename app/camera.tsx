export { CameraScreen as default } from '@/src/features/capture/presentation/screens/CameraScreen';
