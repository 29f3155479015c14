export { BackupSection } from './BackupSection';
export { BackupService } from './BackupService';
