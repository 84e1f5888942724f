import type { StringListData } from './format.ts';

const decoder = new TextDecoder();

export function encodeStringList(strings: string[]): StringListData {
  return {
    bytes: new TextEncoder().encode(strings.join('')),
    lengths: Uint32Array.from(strings, (text) => Buffer.byteLength(text)),
  };
}

/** Prefix sums: item `i` spans from `offsets[i]` to `offsets[i + 1]`. */
export function toOffsets(lengths: Uint32Array): Uint32Array {
  const offsets = new Uint32Array(lengths.length + 1);
  let totalLength = 0;
  lengths.forEach((length, index) => {
    totalLength += length;
    offsets[index + 1] = totalLength;
  });
  return offsets;
}

export function createStringReader({ bytes, lengths }: StringListData): (index: number) => string {
  const offsets = toOffsets(lengths);
  return (index) => decoder.decode(bytes.subarray(offsets[index], offsets[index + 1]));
}
