export { SyncScreen as default } from '@/src/features/sync/presentation/screens/SyncScreen';
