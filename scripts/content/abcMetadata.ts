import { array, boolean, number, object, string, type InferType } from 'yup';

const DIRECTIVE_PATTERN = /^%%(\S+)[ \t]*(.*)$/gm;

const metadataSchema = object({
  kind: string().oneOf(['repertoire', 'harmonyChart', 'exercise']).default('exercise'),
  tier: string().oneOf(['free', 'pro']).default('pro'),
  level: string().oneOf(['beginner', 'intermediate', 'advanced'] as const),
  /** Sort key of the songbook, lowest first. */
  order: number().integer().default(0),
  pizzicato: boolean().default(false),
  date: string(),
  description: string(),
  edition: string(),
  /** Each entry is "BARS: reason", for bars that differ from the proofreading reference. */
  difference: array(string().required()).default([]),
}).exact('unknown directive: ${properties}');

export type AbcMetadata = InferType<typeof metadataSchema>;

/** Reads the `%%name value` lines of an ABC source. */
export function parseAbcMetadata(source: string): AbcMetadata {
  const directives = [...source.matchAll(DIRECTIVE_PATTERN)].map(([, name, value]) => [
    name,
    value.trim(),
  ]);
  const difference = directives.filter(([name]) => name === 'difference').map(([, value]) => value);
  return metadataSchema.validateSync({ ...Object.fromEntries(directives), difference });
}

/** Replaces the directives with empty comments, because abcjs warns about unknown ones. */
export function removeDirectives(source: string): string {
  return source.replace(DIRECTIVE_PATTERN, '%');
}
