const INITIAL_CAPACITY = 64;

/** An append-only typed array for columns with millions of rows. */
export class GrowableArray<
  Values extends
    Uint8Array | Int32Array | Uint32Array | Float32Array | Float64Array,
> {
  length = 0;
  private values: Values;

  constructor(private readonly ArrayType: new (length: number) => Values) {
    this.values = new ArrayType(INITIAL_CAPACITY);
  }

  push(value: number): void {
    if (this.length === this.values.length) {
      const values = new this.ArrayType(2 * this.length);
      values.set(this.values);
      this.values = values;
    }
    this.values[this.length++] = value;
  }

  /** Returns a view, not a copy. */
  getValues(): Values {
    return this.values.subarray(0, this.length) as Values;
  }
}
