import { useRef, useState } from 'react';
import type { ShareCredentials } from '../../domain/sharing/shareInput';
import type { Template } from '../../domain/template/template';
import type { TemplateFileError } from '../../domain/template/templateFileError';
import { decryptTemplate } from '../../services/sharing/shareEncryption';
import { useServices } from '../../state/appContext';
import type { SharingFailure } from './FailureState';
import { useShareRelay } from './useShareRelay';

export type FailedDownload =
  | { kind: 'failed'; failure: SharingFailure; credentials: ShareCredentials }
  | { kind: 'rejected'; error: TemplateFileError };

type DownloadState =
  { kind: 'idle' } | { kind: 'downloading' } | { kind: 'received'; template: Template } | FailedDownload;

interface ShareDownload {
  download: DownloadState;
  startDownload: (credentials: ShareCredentials) => Promise<void>;
  resetDownload: () => void;
}

export function useShareDownload(relayUrl: string): ShareDownload {
  const { crypto, haptics } = useServices();
  const relay = useShareRelay(relayUrl);
  const [download, setDownload] = useState<DownloadState>({ kind: 'idle' });
  // The relay serves a blob once, so it is kept for another attempt with corrected credentials.
  const blobsByShareCode = useRef(new Map<string, Uint8Array>());
  // The second request of a double tap would get 404 and replace the first one's result.
  const isDownloading = useRef(false);

  async function receiveTemplate(credentials: ShareCredentials): Promise<DownloadState> {
    let blob = blobsByShareCode.current.get(credentials.shareCode);
    if (!blob) {
      const response = await relay.get(credentials.shareCode);
      if (response.kind === 'failed') {
        return { ...response, credentials };
      }
      blob = response.blob;
      blobsByShareCode.current.set(credentials.shareCode, blob);
    }
    const result = await decryptTemplate(crypto, blob, credentials);
    return result.kind === 'failed' ? { ...result, credentials } : result;
  }

  async function startDownload(credentials: ShareCredentials): Promise<void> {
    if (isDownloading.current) {
      return;
    }
    isDownloading.current = true;
    setDownload({ kind: 'downloading' });
    const result = await receiveTemplate(credentials);
    isDownloading.current = false;
    haptics.playEffect(result.kind === 'received' ? 'success' : 'warning');
    setDownload(result);
  }

  return { download, startDownload, resetDownload: () => setDownload({ kind: 'idle' }) };
}
