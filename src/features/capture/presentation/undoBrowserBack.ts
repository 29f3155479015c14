/** A phone has no history beside the stack of screens. */
export function undoBrowserBack(): void {}
