import type { Engines } from '../domain/imaging/Engines';

export interface OcrPlatform<Picture> extends Omit<Engines<Picture>, 'openPdf'> {
  warmUp(): void;
}
