import { type ReactNode, useState } from 'react';
import type { CameraPreviewProps, CameraService } from '../../src/services/camera';
import { TextField } from '../../src/ui/TextField';

function PayloadField({ onScan }: CameraPreviewProps): ReactNode {
  const [payload, setPayload] = useState('');
  return (
    <TextField
      label="Payload"
      isLabelHidden
      value={payload}
      onChangeText={setPayload}
      onSubmitEditing={() => onScan(payload)}
    />
  );
}

export const previewCamera: CameraService = {
  getPermission: async () => window.previewOptions?.cameraPermission ?? 'granted',
  requestPermission: async () => window.previewOptions?.cameraPermission ?? 'granted',
  Preview: PayloadField,
};
