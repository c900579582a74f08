import { readdirSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

/** Lists the modules directly inside `directory`; tests and subdirectories are not features. */
export function listFeatures(directory: string): string[] {
  return readdirSync(directory)
    .filter((fileName) => /^\w+\.ts$/.test(fileName))
    .map((fileName) => path.basename(fileName, '.ts'))
    .sort();
}

export async function loadFeature<Module>(directory: string, name: string): Promise<Module> {
  const names = listFeatures(directory);
  if (!names.includes(name)) {
    throw new Error(`Expected one of ${names.join(', ')}, got "${name}"`);
  }
  return import(pathToFileURL(path.join(directory, `${name}.ts`)).href);
}
