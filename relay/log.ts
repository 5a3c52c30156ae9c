import { type } from 'arktype';

const codedErrorSchema = type({ code: 'string' });

/** Logs the error's code only, because its message can quote a share code, an address or content. */
export function logFailure(operation: string, error: unknown): void {
  console.error(`${operation} failed: ${codedErrorSchema.allows(error) ? error.code : 'no error code'}`);
}
