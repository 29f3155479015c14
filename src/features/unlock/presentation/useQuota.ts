import type { Quota } from '../domain/quota';
import { useQuotaQuery } from './unlockQueries';

/** Undefined for the moment that the first read takes. */
export function useQuota(): Quota | undefined {
  return useQuotaQuery().data;
}
