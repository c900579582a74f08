export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** Prints the message without a stack trace and makes the process exit with status 1. */
export function reportFailure(error: unknown): void {
  console.error(getErrorMessage(error));
  process.exitCode = 1;
}
