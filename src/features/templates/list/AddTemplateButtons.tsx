import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateTemplate } from '../../../components/templates/useCreateTemplate';
import { useTemplateImport } from '../../../components/templates/useTemplateImport';
import { Button } from '../../../ui/Button';
import { layoutStyles, Row } from '../../../ui/Layout';

const BUTTON_LAYOUT = { isCompact: true, style: layoutStyles.grow };

export function AddTemplateButtons(): ReactNode {
  const { t } = useTranslation('templates');
  const { createTemplate, overlay: createOverlay } = useCreateTemplate();
  const { importFromPicker, overlay: importOverlay } = useTemplateImport();
  return (
    <Row wraps>
      <Button {...BUTTON_LAYOUT} label={t('new')} icon={Plus} onPress={createTemplate} />
      <Button
        {...BUTTON_LAYOUT}
        label={t('import.action')}
        variant="secondary"
        icon={Download}
        onPress={importFromPicker}
      />
      <Button
        {...BUTTON_LAYOUT}
        label={t('receive')}
        variant="secondary"
        icon={ScanLine}
        onPress={() => router.navigate('/receive')}
      />
      {createOverlay}
      {importOverlay}
    </Row>
  );
}
