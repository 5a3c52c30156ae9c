const REDACTED_MESSAGE = 'Message removed because it could contain patient data';
const STACK_FRAME_PATTERN = /^\s+at /;

/** Removes everything from `error`, in place, except its class and its stack frames. */
export function redactError(error: unknown): void {
  if (!(error instanceof Error)) {
    return;
  }
  const stackLines = (error.stack ?? '').replace(error.message, '').split('\n');
  const stackFrames = stackLines.filter((line) => STACK_FRAME_PATTERN.test(line));

  // Reflect does not throw for a read-only property. An exception here would end the app.
  for (const key of Reflect.ownKeys(error)) {
    Reflect.deleteProperty(error, key);
  }
  const stack = [`${error.name}: ${REDACTED_MESSAGE}`, ...stackFrames].join('\n');
  Reflect.defineProperty(error, 'message', { value: REDACTED_MESSAGE, writable: true, configurable: true });
  Reflect.defineProperty(error, 'stack', { value: stack, writable: true, configurable: true });
}
