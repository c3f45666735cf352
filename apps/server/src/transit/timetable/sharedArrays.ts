interface TypedArrayConstructor<TypedArray> {
  new (buffer: SharedArrayBuffer): TypedArray;
  readonly BYTES_PER_ELEMENT: number;
}

/** The value of an optional index that refers to nothing. */
export const NO_INDEX = -1;

/** `postMessage` passes the result to a worker thread without copying it. */
export function createSharedArray<TypedArray>(
  ArrayType: TypedArrayConstructor<TypedArray>,
  length: number,
): TypedArray {
  return new ArrayType(
    new SharedArrayBuffer(length * ArrayType.BYTES_PER_ELEMENT),
  );
}

export function copyToSharedArray<
  TypedArray extends { set(values: ArrayLike<number>): void },
>(
  ArrayType: TypedArrayConstructor<TypedArray>,
  values: ArrayLike<number>,
): TypedArray {
  const array = createSharedArray(ArrayType, values.length);
  array.set(values);
  return array;
}
