/** Logs the error's code only, because its message can quote a share code, an address or content. */
export function logFailure(operation: string, error: Error & { code?: string }): void {
  console.error(`${operation} failed: ${error.code ?? error.name}`);
}
