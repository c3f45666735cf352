import type { Snapshot } from './Snapshot';

// Layout: the typed arrays, each padded to ALIGNMENT_BYTES; the rest as JSON; the JSON's length.
const ALIGNMENT_BYTES = 8;
const LENGTH_BYTES = 4;
const ARRAY_TYPES = {
  Int8Array,
  Uint8Array,
  Int16Array,
  Uint16Array,
  Int32Array,
  Uint32Array,
  Float32Array,
  Float64Array,
};

interface ArrayReference {
  arrayType: keyof typeof ARRAY_TYPES;
  byteOffset: number;
  byteLength: number;
}

export function encodeSnapshot(snapshot: Snapshot): Buffer {
  const parts: Uint8Array[] = [];
  let nextOffset = 0;
  const json = Buffer.from(
    JSON.stringify(snapshot, (_key, value: unknown) => {
      if (!ArrayBuffer.isView(value)) {
        return value;
      }
      const { byteLength } = value;
      const byteOffset = nextOffset;
      const paddingBytes = -byteLength & (ALIGNMENT_BYTES - 1);
      parts.push(
        new Uint8Array(value.buffer, value.byteOffset, byteLength),
        new Uint8Array(paddingBytes),
      );
      nextOffset += byteLength + paddingBytes;
      return { arrayType: value.constructor.name, byteOffset, byteLength };
    }),
  );
  const jsonLength = Buffer.alloc(LENGTH_BYTES);
  jsonLength.writeUInt32LE(json.length);
  return Buffer.concat([...parts, json, jsonLength]);
}

/** The typed arrays of the result view `buffer`. */
export function decodeSnapshot(buffer: ArrayBufferLike): Snapshot {
  const bytes = Buffer.from(buffer);
  const jsonEnd = bytes.length - LENGTH_BYTES;
  const json = bytes.toString(
    'utf8',
    jsonEnd - bytes.readUInt32LE(jsonEnd),
    jsonEnd,
  );
  return JSON.parse(json, (_key, value: ArrayReference | null) => {
    if (!value?.arrayType) {
      return value;
    }
    const ArrayType = ARRAY_TYPES[value.arrayType];
    return Reflect.construct(ArrayType, [
      buffer,
      value.byteOffset,
      value.byteLength / ArrayType.BYTES_PER_ELEMENT,
    ]);
  });
}
