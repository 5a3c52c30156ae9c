/**
 * The bridge's HTTP API. Every offset and count is in code points, and a CR counts although it types nothing.
 *
 * A job is one text, sent as chunks that share a `jobId`. The bridge keeps each job's typed count, in memory,
 * and types only the part of a chunk beyond that count, so a repeated or overlapping chunk types nothing twice.
 * A chunk that arrives while its own job is typing waits for its turn. An accepted chunk is typed to its end
 * even if the client disconnects; only `POST /cancel` or a USB failure stops it.
 *
 * Every optional field, and `POST /cancel`, may be missing from another maker's bridge.
 */
import { type } from 'arktype';
import type { FirmwareFileError } from './firmware';
import { KEYBOARD_OS_VALUES } from './keyboardLayouts';

/** The chunk length that the app sends. */
export const CHUNK_CHARACTER_COUNT = 512;

/** The longest chunk that the bridge accepts. */
const MAX_CHUNK_CHARACTER_COUNT = 4096;

/** A key stays down for `delayMs`, and hosts start to repeat it after as little as 225 ms. */
const MAX_DELAY_MS = 100;

export const JSON_CONTENT_TYPE = 'application/json';
export const FIRMWARE_CONTENT_TYPE = 'application/octet-stream';

export type BridgeErrorCode =
  /** Another job or a chunk without `jobId` is typing, or firmware is being installed. */
  | 'busy'
  /** `POST /cancel` stopped this chunk, or had already named its `attempt`. */
  | 'cancelled'
  /** Another job has started since, so the host's cursor is no longer at the end of this job's text. */
  | 'superseded'
  /** `offset` is greater than the job's typed count. */
  | 'offsetGap'
  /** The bridge has restarted: `bootId` differs, or `jobId` is new to it although `offset` is not 0. */
  | 'unknownJob'
  /** No host reads the keyboard. If that began mid-text, the last counted character may not have arrived. */
  | 'usbDisconnected'
  /** The host has Caps Lock on and did not let the bridge turn it off. */
  | 'capsLockOn'
  /** `text` has a character that fails `isTypeable`. */
  | 'untypeableCharacter'
  | FirmwareFileError
  | 'digestMismatch'
  | 'invalidSignature'
  /** The body, content type or path is not part of this API. */
  | 'invalidRequest'
  /** The `Origin` or `Host` header shows that a web page made the request. */
  | 'forbidden'
  | 'internalError';

const identifierSchema = type('1 <= string <= 128');
const countSchema = type('number.integer >= 0');

/** Body of `POST /type`. The bridge validates all of it before the first keystroke. */
export const typeRequestSchema = type({
  os: type.enumerated(...KEYBOARD_OS_VALUES),
  layout: "'de'",
  /** Interval between HID reports. */
  delayMs: countSchema.atMost(MAX_DELAY_MS),
  /** Index of the first character of `text` in the job's text. A job starts at 0. */
  offset: countSchema,
  text: type.string.atMostLength(MAX_CHUNK_CHARACTER_COUNT),
  'swapIsoKeys?': 'boolean',
  /** Without it `offset` is ignored, and each request is typed in full. */
  'jobId?': identifierSchema,
  /**
   * Increases each time the user resumes the job. It distinguishes a resumed chunk from one that `POST /cancel`
   * overtook on the network. Without it, any chunk that arrives after a cancel resumes the job.
   */
  'attempt?': countSchema,
  /** `bootId` of `GET /status` when the job began. It keeps a restarted bridge from retyping the first chunk. */
  'bootId?': identifierSchema,
});
export type TypeRequest = typeof typeRequestSchema.infer;

/** Body of `POST /cancel`. Typing stops between two characters, never after a dead key. */
export const cancelRequestSchema = type({
  /** Stops only this job. Without it, whatever is typing stops. */
  'jobId?': identifierSchema,
  /** Also refuses the job's later chunks up to and including this `attempt`, even if none has arrived yet. */
  'attempt?': countSchema,
});
export type CancelRequest = typeof cancelRequestSchema.infer;

const jobProgressSchema = type({
  id: 'string',
  /** The `offset` from which the job continues. */
  typedCharacterCount: countSchema,
  /** Repeats a mid-text `usbDisconnected` for a client that missed that response. */
  'isLastCharacterUncertain?': 'boolean',
});
export type JobProgress = typeof jobProgressSchema.infer;

/** Response of `GET /status`. */
export const bridgeStatusSchema = type({
  fw: 'string',
  /** `idle`, `typing`, or `updating` from an accepted firmware file until the restart. */
  state: 'string',
  'bridgeName?': 'string',
  'usbConnected?': 'boolean',
  /** Changes with each start. While it is unchanged, a job that the bridge does not know has typed nothing. */
  'bootId?': 'string',
  /** The latest job. Its count rises with each character, and stays after typing has stopped. */
  'job?': jobProgressSchema,
});
export type BridgeStatus = typeof bridgeStatusSchema.infer;

/** Response of any refused or failed request, with a 4xx or 5xx status. */
const failureSchema = type({
  ok: 'false',
  /** A `BridgeErrorCode`, unless the bridge is another maker's. */
  error: 'string',
  /** For a valid `POST /type`: how many leading characters of its `text` are typed, by any request. */
  'typed?': countSchema,
});

/** Sent when the chunk is finished. `typed` is the full length of `text`, also for a repeated chunk. */
export const typeResponseSchema = type({ ok: 'true', typed: countSchema }).or(failureSchema);
export type TypeResponse = typeof typeResponseSchema.infer;

/** Sent when typing has stopped. `job` is the named job, else the latest; it is absent if that is unknown. */
export const cancelResponseSchema = type({ ok: 'true', 'job?': jobProgressSchema }).or(failureSchema);

/**
 * Response of `POST /firmware`, whose body is the file. After `ok` the bridge restarts. If it is next `idle`
 * with the old `fw`, the new firmware did not start and was rolled back.
 */
export const firmwareResponseSchema = type({ ok: 'true' }).or(failureSchema);
