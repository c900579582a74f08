import { statSync } from 'node:fs';
import path from 'node:path';

import { readJson } from './support/files';

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string }>;
}

const OUTPUT_DIRECTORY = path.join(__dirname, '../dist');
const MAX_BUNDLE_BYTE_COUNT = 7_000_000;
const ENTRY_SOURCE = '/index.ts';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|scripts)\//;

function checkBundle(platform: string, bundlePath: string): void {
  const byteCount = statSync(bundlePath).size;
  if (byteCount >= MAX_BUNDLE_BYTE_COUNT) {
    throw new Error(
      `The ${platform} bundle must be under ${MAX_BUNDLE_BYTE_COUNT} bytes, got ${byteCount}`,
    );
  }

  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`The ${platform} source map does not list ${ENTRY_SOURCE}`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle includes ${developmentSources.join(', ')}`);
  }
  console.log(`${platform}: ${byteCount} bytes of bytecode, no development code`);
}

const { fileMetadata } = readJson<ExportMetadata>(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
for (const platform of ['ios', 'android']) {
  checkBundle(platform, path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle));
}
