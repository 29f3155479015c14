/** A merchant or a category. */
export interface Mergeable {
  id: string;
  deleted: boolean;
  mergedInto: string | null;
}

/** Where the merges from `id` lead. A circle of merges ends at its lowest id, on every device. */
export function followMerges(
  all: ReadonlyMap<string, Mergeable>,
  id: string,
): { end?: Mergeable; circle: boolean } {
  const path: Mergeable[] = [];
  let end = all.get(id);
  while (end?.deleted && end.mergedInto) {
    if (path.includes(end)) {
      const circle = path.slice(path.indexOf(end));
      return { end: circle.reduce((lowest, next) => (next.id < lowest.id ? next : lowest)), circle: true };
    }
    path.push(end);
    end = all.get(end.mergedInto);
  }
  return { end, circle: false };
}
