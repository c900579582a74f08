import { ImportError } from './importProblem';

const MAX_VARIABLE_LENGTH_BYTES = 4;

/** Reads big-endian values in sequence. Reading past the end throws a "truncated" ImportError. */
export class ByteReader {
  offset = 0;

  constructor(private readonly bytes: Uint8Array) {}

  get remainingByteCount(): number {
    return this.bytes.length - this.offset;
  }

  peekByte(): number {
    this.assertAvailable(1);
    return this.bytes[this.offset];
  }

  readByte(): number {
    this.assertAvailable(1);
    return this.bytes[this.offset++];
  }

  readBytes(byteCount: number): Uint8Array {
    this.assertAvailable(byteCount);
    this.offset += byteCount;
    return this.bytes.subarray(this.offset - byteCount, this.offset);
  }

  readUnsigned(byteCount: number): number {
    return this.readBytes(byteCount).reduce((value, byte) => value * 256 + byte, 0);
  }

  /** Seven bits per byte; the top bit is set on every byte but the last. */
  readVariableLength(): number {
    let value = 0;
    for (let index = 0; index < MAX_VARIABLE_LENGTH_BYTES; index++) {
      const byte = this.readByte();
      value = (value << 7) | (byte & 0x7f);
      if (byte < 0x80) {
        return value;
      }
    }
    throw new ImportError(
      { kind: 'malformed' },
      `variable-length value before offset ${this.offset} exceeds ${MAX_VARIABLE_LENGTH_BYTES} bytes`,
    );
  }

  private assertAvailable(byteCount: number): void {
    if (this.offset + byteCount > this.bytes.length) {
      throw new ImportError(
        { kind: 'truncated' },
        `expected ${byteCount} bytes at offset ${this.offset}, got ${this.remainingByteCount}`,
      );
    }
  }
}
