import type { PracticeOptions } from './practiceState';

export type PracticeParameters = Partial<Record<keyof PracticeOptions, string>>;

/** Reads the route's query parameters. Any that is not a whole number is ignored. */
export function parsePracticeOptions({
  fromBar,
  toBar,
  tempo,
}: PracticeParameters): PracticeOptions {
  return {
    fromBar: parseWholeNumber(fromBar),
    toBar: parseWholeNumber(toBar),
    tempo: parseWholeNumber(tempo),
  };
}

function parseWholeNumber(text = ''): number | undefined {
  return /^\d+$/.test(text) ? Number(text) : undefined;
}
