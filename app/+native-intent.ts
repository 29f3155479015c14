export { redirectSystemPath } from '@/src/features/intake/data';
