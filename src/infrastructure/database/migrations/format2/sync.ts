import type { Step } from '../Step';

export const SYNC_STEPS: Step[] = [];
