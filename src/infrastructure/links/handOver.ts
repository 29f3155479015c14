import { openURL } from 'expo-linking';

/** Gives an address to the app that takes its kind. Rejects where the device has none. */
export async function handOver(url: string): Promise<void> {
  // canOpenURL says no to every scheme that the app has not declared, so trying is the only true test.
  await openURL(url);
}
