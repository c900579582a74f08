export class TimeoutError extends Error {
  constructor(timeoutMs: number) {
    super(`The operation did not settle within timeoutMs = ${timeoutMs}`);
    this.name = 'TimeoutError';
  }
}

/** Rejects with `TimeoutError` after `timeoutMs`. The underlying operation is not cancelled. */
export function withTimeout<Result>(promise: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new TimeoutError(timeoutMs)), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
