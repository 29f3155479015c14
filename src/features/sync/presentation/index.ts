export { SyncGroup } from './components/SyncGroup';
export { SyncNotices } from './components/SyncNotices';
export { SyncService } from './SyncService';
export { usePullToSync } from './useSyncOverview';
