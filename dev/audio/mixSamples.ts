/** Adds `source` to `target` from `startIndex`, which may be negative. The excess is dropped. */
export function mixSamples(target: Float32Array, source: Float32Array, startIndex: number): void {
  const endIndex = Math.min(target.length, startIndex + source.length);
  for (let index = Math.max(0, startIndex); index < endIndex; index += 1) {
    target[index] += source[index - startIndex];
  }
}
