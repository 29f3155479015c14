import type { Step } from '../Step';

export const MERCHANT_STEPS: Step[] = [];
