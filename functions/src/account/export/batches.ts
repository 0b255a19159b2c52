/** Splits a list, in order, into runs that weigh at most `limit`. A heavier item goes alone. */
export function batchByWeight<T>(
  items: readonly T[],
  weigh: (item: T) => number,
  limit: number,
): T[][] {
  let batch: T[] = [];
  let load = 0;
  const batches = [batch];
  for (const item of items) {
    const weight = weigh(item);
    if (batch.length && load + weight > limit) {
      batches.push((batch = []));
      load = 0;
    }
    batch.push(item);
    load += weight;
  }
  return batches;
}
