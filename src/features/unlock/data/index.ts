export { hasFreeSlot, readQuota } from './quotaStore';
