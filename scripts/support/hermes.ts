import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { transformAsync } from '@babel/core';
import { build, type Plugin } from 'esbuild';

import { serializeInput } from './hermesInput';

export type Measurements = Record<string, number>;

/** hermes-engine-cli declares no `bin`; it ships one binary per platform. */
const HERMES_BINARIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermes',
  linux: 'linux64-bin/hermes',
  win32: 'win64-bin/hermes.exe',
};

/** Only syntax that Hermes 0.12 lacks is lowered, so that no helper slows a measured loop. */
const BABEL_TRANSFORMS = [
  'transform-block-scoping',
  'transform-classes',
  'transform-named-capturing-groups-regex',
  'transform-unicode-property-regex',
];

/** Metro applies a package's "react-native" file map; esbuild knows only its "browser" map. */
const nativeVariantPlugin: Plugin = {
  name: 'native-variant',
  setup(bundler) {
    bundler.onLoad({ filter: /\.browser\.js$/ }, (file) => {
      const nativePath = file.path.replace(/\.browser\.js$/, '.native.js');
      return existsSync(nativePath) ? { contents: readFileSync(nativePath) } : undefined;
    });
  },
};

/**
 * Bundles `entryPath` and calls its exported `measurePerformance(input)` on Hermes. The function
 * may be async. `input` is JSON data that may also contain Uint8Array and Float32Array values.
 */
export async function runOnHermes(entryPath: string, input: unknown = null): Promise<Measurements> {
  const program = await lowerSyntax(await bundleEntry(entryPath));
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'endpin-benchmark-'));
  try {
    const programPath = path.join(temporaryDirectory, 'program.js');
    const inputLiteral = JSON.stringify(serializeInput(input));
    writeFileSync(programPath, `var global = this, serializedInput = ${inputLiteral};\n${program}`);
    const output = execFileSync(getHermesPath(), ['-O', '-w', programPath], { encoding: 'utf8' });
    const { measurements, error } = JSON.parse(output);
    if (error !== undefined) throw new Error(`${entryPath} failed on Hermes: ${error}`);
    return measurements;
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}

function getHermesPath(): string {
  const binary = HERMES_BINARIES[process.platform];
  if (!binary) throw new Error(`hermes-engine-cli has no binary for platform ${process.platform}`);
  return require.resolve(`hermes-engine-cli/${binary}`);
}

async function bundleEntry(entryPath: string): Promise<string> {
  const contents = `
    import { measurePerformance } from ${JSON.stringify(entryPath)};
    import { deserializeInput } from './hermesInput';
    Promise.resolve(serializedInput).then(deserializeInput).then(measurePerformance).then(
      (measurements) => print(JSON.stringify({ measurements })),
      (error) => print(JSON.stringify({ error: String(error?.stack ?? error) })),
    );`;
  const { outputFiles } = await build({
    stdin: { contents, resolveDir: __dirname },
    bundle: true,
    write: false,
    format: 'iife',
    target: 'es2020',
    supported: { 'async-await': false, 'async-generator': false, 'for-await': false },
    platform: 'browser',
    mainFields: ['react-native', 'browser', 'main'],
    conditions: ['react-native'],
    plugins: [nativeVariantPlugin],
  });
  return outputFiles[0].text;
}

async function lowerSyntax(source: string): Promise<string> {
  const result = await transformAsync(source, {
    babelrc: false,
    configFile: false,
    compact: false,
    sourceType: 'script',
    presets: [['@babel/preset-env', { targets: 'node 20', include: BABEL_TRANSFORMS }]],
  });
  if (!result?.code) throw new Error('Babel returned no code for the benchmark bundle');
  return result.code;
}
