import { getErrorMessage } from '../support/commandLine';

/** Runs `operation` and rethrows its error with `location` in front of the message. */
export function prefixErrors<T>(location: string, operation: () => T): T {
  try {
    return operation();
  } catch (error) {
    throw new Error(`${location}: ${getErrorMessage(error)}`, { cause: error });
  }
}
