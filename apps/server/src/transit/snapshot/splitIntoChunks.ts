export function splitIntoChunks(bytes: Buffer, chunkBytes: number): Buffer[] {
  return Array.from(
    { length: Math.ceil(bytes.length / chunkBytes) },
    (_item, index) =>
      bytes.subarray(index * chunkBytes, (index + 1) * chunkBytes),
  );
}
