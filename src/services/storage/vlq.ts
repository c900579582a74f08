/**
 * Base64 VLQ, as in source maps. An integer's sign becomes its lowest bit. Each character then holds
 * five bits, least significant first, and a flag that another character follows.
 *
 * The `vlq` package looks characters up by string, which is several times slower on Hermes.
 */
const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/';
const BITS_PER_DIGIT = 5;
const CONTINUATION_FLAG = 1 << BITS_PER_DIGIT;
const VALUE_MASK = CONTINUATION_FLAG - 1;
const INVALID_DIGIT = -1;

const DIGITS_BY_CHAR_CODE = Array.from({ length: 128 }, (_, charCode) =>
  ALPHABET.indexOf(String.fromCharCode(charCode)),
);

export function encodeInteger(integer: number): string {
  let bits = (Math.abs(integer) << 1) | (integer < 0 ? 1 : 0);
  let text = '';
  while (bits > VALUE_MASK) {
    text += ALPHABET[(bits & VALUE_MASK) | CONTINUATION_FLAG];
    bits >>>= BITS_PER_DIGIT;
  }
  return text + ALPHABET[bits];
}

export function decodeIntegers(text: string): Int32Array {
  const integers = new Int32Array(text.length);
  let integerCount = 0;
  let bits = 0;
  let shift = 0;
  for (let index = 0; index < text.length; index += 1) {
    const digit = DIGITS_BY_CHAR_CODE[text.charCodeAt(index)] ?? INVALID_DIGIT;
    if (digit === INVALID_DIGIT) {
      throw new RangeError(`text[${index}] must be a base64 digit, got "${text[index]}"`);
    }
    bits |= (digit & VALUE_MASK) << shift;
    shift += BITS_PER_DIGIT;
    if (digit < CONTINUATION_FLAG) {
      integers[integerCount++] = bits & 1 ? -(bits >>> 1) : bits >>> 1;
      bits = 0;
      shift = 0;
    }
  }
  if (shift > 0) {
    throw new RangeError('text must not end inside an integer');
  }
  return integers.subarray(0, integerCount);
}
