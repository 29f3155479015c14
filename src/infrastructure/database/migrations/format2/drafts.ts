import type { Step } from '../Step';

export const DRAFT_STEPS: Step[] = [];
