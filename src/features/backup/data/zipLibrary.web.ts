import type { ZipLibrary } from './zipLibrary';

/** Loaded when it is first needed, so that the app starts without it. */
export const loadZipLibrary = (): Promise<ZipLibrary> => import('@zip.js/zip.js/index-native.cjs');
