import type { QueryClient } from '@tanstack/react-query';

interface Batch<Item, Result> {
  items: Item[];
  result: Promise<Result>;
}

/**
 * Returns a function that adds an item to its query client's batch and resolves to the batch's
 * result. `runBatch` runs `windowMs` after the first item.
 */
export function createBatcher<Item, Result>(
  windowMs: number,
  runBatch: (
    queryClient: QueryClient,
    items: [Item, ...Item[]]
  ) => Promise<Result>
): (queryClient: QueryClient, item: Item) => Promise<Result> {
  const openBatches = new WeakMap<QueryClient, Batch<Item, Result>>();

  return (queryClient, item) => {
    const openBatch = openBatches.get(queryClient);
    if (openBatch) {
      openBatch.items.push(item);
      return openBatch.result;
    }
    const items: [Item, ...Item[]] = [item];
    const result = new Promise<void>((resolve) =>
      setTimeout(resolve, windowMs)
    ).then(() => {
      openBatches.delete(queryClient);
      return runBatch(queryClient, items);
    });
    openBatches.set(queryClient, { items, result });
    return result;
  };
}
