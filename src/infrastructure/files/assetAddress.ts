import { Asset } from 'expo-asset';

/** The full address of a bundled file in the browser. A worker made from a blob cannot resolve a relative one. */
export function assetAddress(asset: number): string {
  return new URL(Asset.fromModule(asset).uri, location.href).href;
}
