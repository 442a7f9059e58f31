/** The rejection handler of best-effort work, whose failure changes nothing. */
export function ignoreError(): void {
  return undefined;
}

/** Waits until `promise` settles or `timeoutMs` passes, whichever is first. */
export function waitAtMost(
  promise: Promise<unknown>,
  timeoutMs: number,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, timeoutMs);
    promise.finally(() => clearTimeout(timer)).then(() => resolve(), reject);
  });
}
