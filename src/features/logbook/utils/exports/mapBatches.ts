/** One batch is formatted in about 10 ms without a JIT. Alerts run between two batches. */
const BATCH_SIZE = 250;

/** Formats each batch only when the consumer asks for it. */
export function* mapBatches<Item>(
  items: Item[],
  formatBatch: (batch: Item[]) => string,
): Generator<string> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    yield formatBatch(items.slice(start, start + BATCH_SIZE));
  }
}
