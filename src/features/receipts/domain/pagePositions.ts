/** Pages stand by position, and by id where two devices gave the same one. */
export type Placed = { id: string; position: number };

/**
 * Positions for pages in their new order, given the ones that they had. A page that is still in order keeps
 * its own, so that adding or removing one is no edit of the others.
 */
export function placePages(ids: readonly string[], former: ReadonlyMap<string, number>): Placed[] {
  let last: Placed = { id: '', position: -Infinity };
  return ids.map((id, index) => {
    const own = former.get(id);
    const inOrder = own !== undefined && (own > last.position || (own === last.position && id > last.id));
    if (inOrder) return (last = { id, position: own });

    const later = ids.slice(index + 1).flatMap((other) => former.get(other) ?? []);
    const next = later.find((position) => position > last.position);
    if (index === 0) return (last = { id, position: (next ?? 1) - 1 });
    return (last = { id, position: next === undefined ? last.position + 1 : (last.position + next) / 2 });
  });
}
