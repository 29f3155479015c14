import type { Ref } from 'react';

import type { IncomingFile } from '../../../domain/fileKind';

export type CameraState = 'starting' | 'ready' | 'readyWithTorch' | 'denied' | 'unavailable';

export interface Shutter {
  shoot(): Promise<IncomingFile>;
}

export interface ViewfinderProps {
  ref: Ref<Shutter>;
  torch: boolean;
  /** Must keep its identity from render to render. */
  onState: (state: CameraState) => void;
}
