/** NOTIFY refuses a payload of 8,000 bytes. This leaves room for the topic. */
const MAX_ITEM_BYTES = 7900;

/** Groups `items` so that each group's JSON fits one payload. An item that fits none is dropped. */
export function splitByPayloadSize(items: string[]): string[][] {
  const groups: string[][] = [];
  let freeByteCount = 0;
  for (const item of items) {
    const byteCount = Buffer.byteLength(`${JSON.stringify(item)},`);
    if (byteCount > MAX_ITEM_BYTES) continue;
    if (byteCount > freeByteCount) {
      groups.push([]);
      freeByteCount = MAX_ITEM_BYTES;
    }
    groups.at(-1)?.push(item);
    freeByteCount -= byteCount;
  }
  return groups;
}
