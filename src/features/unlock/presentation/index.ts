export { QuotaBanner } from './components/QuotaBanner';
export { UnlockGroup } from './components/UnlockGroup';
export { useQuota } from './useQuota';
