import { join } from 'node:path';

import type { Engines } from '@/src/features/reading/domain/imaging/Engines';

import { cachedEngines } from './cachedEngines';
import { nodeEngines } from './nodeEngines';
import { phoneEngines } from './phoneEngines';

export interface EngineChoice {
  /** A folder that keeps OCR's results between runs. */
  cache?: string;
  /** Reads images the way phones do. */
  phone?: boolean;
}

export function chooseEngines({ cache, phone }: EngineChoice): Engines<unknown> {
  const engines = phone ? phoneEngines : nodeEngines;
  return cache ? cachedEngines(engines, phone ? join(cache, 'phone') : cache) : engines;
}
