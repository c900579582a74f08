import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Call at the top level of a test file. The directory is removed after its last test. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'endpin-test-'));
  afterAll(() => rmSync(directory, { recursive: true }));
  return directory;
}
