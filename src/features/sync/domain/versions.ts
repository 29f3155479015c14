export interface Version {
  updatedAt: number;
  updatedBy: string;
}

/** Last write wins. The device id settles a tie, the same way everywhere. */
export function isLater(one: Version, other: Version): boolean {
  return one.updatedAt === other.updatedAt
    ? one.updatedBy > other.updatedBy
    : one.updatedAt > other.updatedAt;
}

/**
 * Appended to `updatedBy`, with the time left as it is, when sync itself changes a record. The result beats
 * the version that it repairs and nothing else, so it cannot undo an edit still waiting on another device.
 */
export const REPAIR_MARK = '+';
