/** Rejection handler for a Chromium call whose target may navigate, crash or close meanwhile. */
export function ignoreDetachedTarget(): void {}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
