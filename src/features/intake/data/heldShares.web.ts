import type { Share } from '../domain/share';

// A browser's shares stay in the address until they are taken in, so none is ever held.

export async function holdShare(_share: Share): Promise<void> {}

export async function takeHeldShares(_keep: (share: Share) => Promise<void>): Promise<void> {}
