import type { Share } from '../domain/share';

/** A browser has no share sheet to take from: its shares arrive at `/share?text=`. */
export async function takeSystemShare(_keep: (share: Share) => Promise<void>): Promise<void> {}
