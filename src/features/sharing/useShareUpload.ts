import { useEffect, useEffectEvent, useState } from 'react';
import { getLocalExpiryMs } from '../../domain/sharing/shareExpiry';
import type { Template } from '../../domain/template/template';
import { type EncryptedShare, encryptTemplate } from '../../services/sharing/shareEncryption';
import type { RelayFailure } from '../../services/sharing/shareRelay';
import { useServices } from '../../state/appContext';
import { useShareRelay } from './useShareRelay';

type UploadState =
  | { kind: 'uploading' }
  | { kind: 'stored'; share: EncryptedShare; expiryMs: number }
  | { kind: 'failed'; failure: RelayFailure; unconfirmedShare?: EncryptedShare };

interface ShareUpload {
  upload: UploadState;
  /** Retries after a failure, and creates another share after a success. */
  repeatUpload: () => void;
}

/** Encrypts and uploads `template` when the component mounts. */
export function useShareUpload(template: Template, relayUrl: string): ShareUpload {
  const { clock, crypto } = useServices();
  const relay = useShareRelay(relayUrl);
  const [upload, setUpload] = useState<UploadState>({ kind: 'uploading' });

  async function uploadShare(share: EncryptedShare): Promise<UploadState> {
    const result = await relay.put(share.shareCode, share.blob);
    if (result.kind === 'stored') {
      return {
        kind: 'stored',
        share,
        expiryMs: getLocalExpiryMs(result.expiryMs, clock.getTimestamp().wallClockMs),
      };
    }
    // Without a response the relay may hold the share. Sending the same one again leaves no second copy.
    const hasResponse = result.failure !== 'timeout' && result.failure !== 'offline';
    return hasResponse ? result : { ...result, unconfirmedShare: share };
  }

  function uploadNewShare(): Promise<UploadState> {
    return encryptTemplate(crypto, template).then(uploadShare, () => ({
      kind: 'failed',
      failure: 'unavailable',
    }));
  }

  function repeatUpload(): void {
    const unconfirmedShare = upload.kind === 'failed' ? upload.unconfirmedShare : undefined;
    setUpload({ kind: 'uploading' });
    void (unconfirmedShare ? uploadShare(unconfirmedShare) : uploadNewShare()).then(setUpload);
  }

  const uploadFirstShare = useEffectEvent(uploadNewShare);
  useEffect(() => {
    void uploadFirstShare().then(setUpload);
  }, []);

  return { upload, repeatUpload };
}
