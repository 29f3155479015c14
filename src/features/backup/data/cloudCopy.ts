/** iCloud's backup takes the app's documents as they are, and a browser has no such backup. */
export function keepCloudCopy(): () => void {
  return () => undefined;
}
