import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Hint } from '../../../ui/Hint';
import { EditorScrollView } from './EditorScrollView';
import { PatternField } from './PatternField';

export function PatternView(): ReactNode {
  const { t } = useTranslation('editor');
  return (
    <EditorScrollView>
      <PatternField label={t('pattern.label')} placeholder={t('pattern.placeholder')} />
      <Hint icon={Info}>{t('pattern.hint')}</Hint>
    </EditorScrollView>
  );
}
