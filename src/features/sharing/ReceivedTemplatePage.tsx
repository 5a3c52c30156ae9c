import Check from 'lucide-react-native/icons/check';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TEMPLATE_KIND_ICONS } from '../../components/icons';
import { useTemplateImport } from '../../components/templates/useTemplateImport';
import { useTemplateName } from '../../components/templates/useTemplateName';
import { useTemplateSummary } from '../../components/templates/useTemplateSummary';
import type { Template } from '../../domain/template/template';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Hint } from '../../ui/Hint';
import { IconTile } from '../../ui/IconTile';
import { layoutStyles, Row } from '../../ui/Layout';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { useIsNarrow } from '../../ui/useIsNarrow';
import { LeaveGuard } from './LeaveGuard';
import { SharingPage } from './SharingPage';
import { TemplateOutline } from './TemplateOutline';

const ICON_MIN_WIDTH = 300;

interface ReceivedTemplatePageProps {
  template: Template;
  onSaved: () => void;
}

/** Shows what arrived. It stays after a failed save or a cancelled prompt, because it holds the only copy. */
export function ReceivedTemplatePage({ template, onSaved }: ReceivedTemplatePageProps): ReactNode {
  const { t } = useTranslation('sharing');
  const { importTemplates, overlay } = useTemplateImport();
  const [status, setStatus] = useState<'unsaved' | 'saving' | 'saved'>('unsaved');

  async function saveTemplate(): Promise<void> {
    setStatus('saving');
    setStatus((await importTemplates([template])) === 'imported' ? 'saved' : 'unsaved');
  }

  // `onSaved` may close the screen, so it runs after LeaveGuard has unmounted.
  const handleSaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (status === 'saved') {
      handleSaved();
    }
  }, [status]);

  const footer = (
    <Button
      label={t('receive.save')}
      icon={Check}
      isDisabled={status !== 'unsaved'}
      onPress={() => void saveTemplate()}
    />
  );
  return (
    <SharingPage flow="receive" footer={footer}>
      <TemplateCard template={template} />
      <Notice
        tone="success"
        icon={ShieldCheck}
        title={t('receive.arrived.title')}
        message={t('receive.arrived.message')}
      />
      <TemplateOutline template={template} />
      {status !== 'saved' && <LeaveGuard />}
      {overlay}
    </SharingPage>
  );
}

function TemplateCard({ template }: { template: Template }): ReactNode {
  const { t } = useTranslation('templates');
  const getName = useTemplateName();
  const getSummary = useTemplateSummary();
  const hasRoomForIcon = !useIsNarrow(ICON_MIN_WIDTH);
  return (
    <Card>
      <Row gap="md">
        {hasRoomForIcon && <IconTile icon={TEMPLATE_KIND_ICONS[template.kind]} size={56} />}
        <View style={layoutStyles.fill}>
          <Hint>{t(`kinds.${template.kind}.name`)}</Hint>
          <Text role="heading" variant="heading" numberOfLines={3}>
            {getName(template)}
          </Text>
          <Hint>{getSummary(template)}</Hint>
        </View>
      </Row>
    </Card>
  );
}
