/** On a phone, the store brings new versions and the app is always there offline. */
export async function startNewestVersion(): Promise<void> {}

export function keepForOffline(): void {}
