import type { Engines } from '@/src/features/reading/domain/imaging/Engines';

import { cachedEngines } from './cachedEngines';
import { nodeEngines } from './nodeEngines';

export interface EngineChoice {
  /** A folder that keeps OCR's results between runs. */
  cache?: string;
}

export function chooseEngines({ cache }: EngineChoice): Engines<unknown> {
  return cache ? cachedEngines(nodeEngines, cache) : nodeEngines;
}
