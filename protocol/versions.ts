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
