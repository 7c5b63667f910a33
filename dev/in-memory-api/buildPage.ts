/** Returns the last page of a list. */
export function buildPage<Item = never>(results: Item[] = []) {
  return { results, nextCursor: null };
}
