import Barcode from 'lucide-react-native/icons/barcode';
import List from 'lucide-react-native/icons/list';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { CameraPreviewProps, CameraService } from '../../src/services/camera';
import { IconButton } from '../../src/ui/IconButton';
import { MenuSheet } from '../../src/ui/MenuSheet';
import { TextField } from '../../src/ui/TextField';
import { Touchable } from '../../src/ui/Touchable';
import { PrintedCode, TableSurface } from './CameraScene';
import { SAMPLE_CODES } from './sampleCodes';

/** Stands in for the camera image. A tap on it offers sample codes, and the field takes any payload. */
function PreviewImage({ formats, isTorchOn, isZoomedIn, onScan, onError }: CameraPreviewProps): ReactNode {
  const [payload, setPayload] = useState('');
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const openMenu = (): void => setIsMenuOpen(true);
  const sampleActions = Object.values(SAMPLE_CODES)
    .filter((sample) => formats.includes(sample.format))
    .map((sample) => ({ label: sample.label, icon: Barcode, onPress: () => onScan(sample.payload) }));

  useEffect(() => {
    if (window.previewOptions?.hasCameraFailure) {
      onError();
    }
  }, [onError]);

  return (
    <>
      <TableSurface isLit={isTorchOn} />
      <Touchable
        aria-label="Camera image"
        onPress={openMenu}
        style={[styles.code, isZoomedIn && styles.zoomedCode]}
      >
        <PrintedCode isBarcode={formats.includes('code39')} isLit={isTorchOn} />
      </Touchable>
      <TextField
        label="Payload"
        placeholder="Payload"
        isLabelHidden
        textVariant="report"
        value={payload}
        onChangeText={setPayload}
        onSubmitEditing={() => {
          setPayload('');
          onScan(payload);
        }}
        accessory={<IconButton icon={List} label="Sample codes" onPress={openMenu} />}
        style={styles.field}
      />
      {isMenuOpen && (
        <MenuSheet title="Sample codes" actions={sampleActions} onClose={() => setIsMenuOpen(false)} />
      )}
    </>
  );
}

export const previewCamera: CameraService = {
  getPermission: async () => window.previewOptions?.cameraPermission ?? 'granted',
  requestPermission: async () => window.previewOptions?.cameraPermission ?? 'granted',
  Preview: PreviewImage,
};

/** The code lies under the viewfinder, and the field between the torch and zoom switches. */
const styles = StyleSheet.create({
  code: { position: 'absolute', top: '10%', left: '15%', right: '15%', bottom: 64 },
  zoomedCode: { transform: [{ scale: 1.3 }] },
  field: { position: 'absolute', left: 64, right: 64, bottom: 7 },
});
