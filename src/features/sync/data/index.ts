export { MERGE_TOPICS, mergeRecords } from './inbox';
export { listRecordNames } from './outbox';
export { listAwaitedPages, type PageRow } from './pageRows';
export { readRecords, readVersions, type RecordName } from './recordTables';
export { repairRecords } from './repairs';
