export { QueueScreen as default } from '@/src/features/capture/presentation/screens/QueueScreen';
