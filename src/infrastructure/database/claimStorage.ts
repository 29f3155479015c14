/** A phone runs one copy of the app, so its storage needs no claim. */
export async function claimStorage(): Promise<void> {}
