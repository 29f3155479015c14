import type { Cell } from '../layout/lines';
import type { Signs } from './model';

/** Confidences from 1 down to this span the scale from clear to faint. */
const FAINT = 0.8;

/** The contra signs of trust that any value has from how its text was obtained. */
export function legibilityOf(cell: Cell | undefined): Signs['contra'] {
  const confidence = cell?.confidence ?? 1;
  return {
    byOcr: cell?.line.source === 'ocr',
    unrated: cell?.line.source === 'ocr' && cell.confidence === undefined,
    faint: Math.min(1.5, (1 - confidence) / (1 - FAINT)),
  };
}
