import type { BridgeStatus } from '../../../protocol/bridgeApi';
import {
  matchesFirmwareDigest,
  MAX_FIRMWARE_FILE_BYTES,
  parseFirmwareFile,
} from '../../../protocol/firmware';
import { classifyFirmwareError, type FirmwareFailure } from '../../domain/bridge/firmwareFailure';
import type { BridgeIdentity } from '../../domain/bridge/pairing';
import type { PickedFile } from '../files';
import type { Services } from '../services';
import type { BridgeClient } from './bridgeClient';
import { waitForStatus } from './waitForStatus';

/** At least a minute, which covers a failed start and the return to the previous firmware. */
const RESTART_REQUEST_COUNT = 60;

export interface FirmwareFile {
  name: string;
  version: string;
  bytes: Uint8Array;
}

export type FirmwareUpdate =
  | { phase: 'idle' }
  | { phase: 'checking' }
  | { phase: 'selected'; file: FirmwareFile }
  | { phase: 'uploading'; version: string; fraction: number }
  | { phase: 'restarting'; version: string }
  | { phase: 'done'; version: string }
  | { phase: 'failed'; failure: FirmwareFailure };

function createFailure(failure: FirmwareFailure): FirmwareUpdate {
  return { phase: 'failed', failure };
}

/**
 * Opens the file picker and checks the file's header and digest. Only the bridge can check the signature.
 * Resolves to undefined if the user cancels.
 */
export async function pickFirmwareFile({
  crypto,
  files,
}: Pick<Services, 'crypto' | 'files'>): Promise<FirmwareUpdate | undefined> {
  let pickedFile: PickedFile | undefined;
  try {
    pickedFile = await files.pickFile();
    if (!pickedFile) {
      return undefined;
    }
    if (pickedFile.byteCount > MAX_FIRMWARE_FILE_BYTES) {
      return createFailure('tooLarge');
    }
    const bytes = await pickedFile.readBytes(0, pickedFile.byteCount);
    const result = parseFirmwareFile(bytes);
    if (!result.ok) {
      return createFailure(result.error);
    }
    const { firmware } = result;
    return matchesFirmwareDigest(firmware, await crypto.calculateSha256(firmware.payload))
      ? { phase: 'selected', file: { name: pickedFile.name, version: firmware.version, bytes } }
      : createFailure('digestMismatch');
  } catch {
    return createFailure('unreadableFile');
  } finally {
    pickedFile?.deleteCopy();
  }
}

interface InstallOptions {
  client: BridgeClient;
  /** The bridge for which the user confirmed the update. */
  bridge: BridgeIdentity;
  getStatus: () => Promise<BridgeStatus | undefined>;
  onProgress: (update: FirmwareUpdate) => void;
}

/** Uploads `file` and waits for the restart. It succeeds only once the bridge reports the file's version. */
export async function installFirmware(
  { bytes, version }: FirmwareFile,
  { client, bridge, getStatus, onProgress }: InstallOptions,
): Promise<FirmwareUpdate> {
  onProgress({ phase: 'uploading', version, fraction: 0 });
  const previousStatus = await getStatus();
  if (!previousStatus) {
    return createFailure('unreachable');
  }
  if (previousStatus.bridgeName !== bridge.bridgeName) {
    return createFailure('bridgeChanged');
  }
  if (previousStatus.state !== 'idle') {
    return createFailure('busy');
  }

  const result = await client.uploadFirmware(bytes, (fraction) =>
    onProgress({ phase: 'uploading', version, fraction }),
  );
  if (result.kind !== 'response') {
    return createFailure(result.kind === 'invalidResponse' ? 'rejected' : 'uploadInterrupted');
  }
  if (!result.body.ok) {
    return createFailure(classifyFirmwareError(result.body.error));
  }

  onProgress({ phase: 'restarting', version });
  const finalStatus = await waitForStatus(getStatus, RESTART_REQUEST_COUNT, (status, wasUnreachable) => {
    const hasRestarted = wasUnreachable || status.fw === version || status.bootId !== previousStatus.bootId;
    return hasRestarted && status.state === 'idle' && status.bridgeName === bridge.bridgeName;
  });
  if (!finalStatus) {
    return createFailure('restartTimeout');
  }
  return finalStatus.fw === version ? { phase: 'done', version } : createFailure('rolledBack');
}
