// The build that needs no WebAssembly, which Hermes lacks.
import * as zip from '@zip.js/zip.js/index-native.cjs';

export type ZipLibrary = typeof zip;

export const loadZipLibrary = async (): Promise<ZipLibrary> => zip;
