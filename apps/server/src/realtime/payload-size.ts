/** NOTIFY refuses a payload of 8,000 bytes. This leaves room for the topic. */
const MAX_ITEM_BYTES = 7900;

export function canFitInPayload(item: string): boolean {
  return countBytes(item) <= MAX_ITEM_BYTES;
}

/** Groups `items` so that each group's JSON fits one payload. Each must pass `canFitInPayload`. */
export function splitByPayloadSize(items: string[]): string[][] {
  const groups: string[][] = [];
  let freeByteCount = 0;
  for (const item of items) {
    const byteCount = countBytes(item);
    if (byteCount > freeByteCount) {
      groups.push([]);
      freeByteCount = MAX_ITEM_BYTES;
    }
    groups.at(-1)?.push(item);
    freeByteCount -= byteCount;
  }
  return groups;
}

function countBytes(item: string): number {
  return Buffer.byteLength(`${JSON.stringify(item)},`);
}
