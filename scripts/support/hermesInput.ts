/** The Hermes command line cannot read files, so input is embedded in the program as JSON. */
const TYPED_ARRAYS = { Uint8Array, Float32Array };

interface SerializedTypedArray {
  typedArrayName: keyof typeof TYPED_ARRAYS;
  /** A nested JSON text, which spares the reviver one call per element. */
  valuesJson: string;
}

export function serializeInput(input: unknown): string {
  return JSON.stringify(input, function replaceTypedArray(key, value) {
    // A Buffer's toJSON has already replaced `value`, so the original is read from its holder.
    const original = this[key];
    const entry = Object.entries(TYPED_ARRAYS).find(([, type]) => original instanceof type);
    return entry ? { typedArrayName: entry[0], valuesJson: `[${original.join()}]` } : value;
  });
}

export function deserializeInput(json: string): unknown {
  return JSON.parse(json, (_key, value: Partial<SerializedTypedArray> | null) =>
    value?.typedArrayName && value.valuesJson
      ? new TYPED_ARRAYS[value.typedArrayName](JSON.parse(value.valuesJson))
      : value,
  );
}
