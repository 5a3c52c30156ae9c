import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ConflictResolution, TemplateWrite } from '../../domain/template/importPlan';
import type { Template } from '../../domain/template/template';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Hint } from '../../ui/Hint';
import { IconTile } from '../../ui/IconTile';
import { layoutStyles, Row } from '../../ui/Layout';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { TEMPLATE_KIND_ICONS } from '../icons';
import { useTemplateName } from './useTemplateName';
import { useTemplateSummary } from './useTemplateSummary';

const MAX_LISTED_CONFLICT_COUNT = 30;

interface ImportConflictSheetProps {
  matches: readonly TemplateWrite[];
  /** Called with undefined for Cancel. */
  onResolve: (resolution: ConflictResolution | undefined) => void;
}

export function ImportConflictSheet({ matches, onResolve }: ImportConflictSheetProps): ReactNode {
  const { t } = useTranslation(['templates', 'common']);
  const conflicts = matches.flatMap(({ template, replacedTemplate }) =>
    replacedTemplate ? [{ incoming: template, stored: replacedTemplate }] : [],
  );
  const newCount = matches.length - conflicts.length;
  const unlistedCount = conflicts.length - MAX_LISTED_CONFLICT_COUNT;
  const cancelImport = (): void => onResolve(undefined);
  const footer = (
    <>
      <Button label={t('conflict.keepBoth')} onPress={() => onResolve('keepBoth')} />
      {newCount > 0 && (
        <Button
          label={t('conflict.skip', { count: newCount })}
          variant="secondary"
          isCompact
          onPress={() => onResolve('skip')}
        />
      )}
      <Row wraps>
        <Button
          label={t('conflict.replace')}
          variant="destructive"
          isCompact
          style={layoutStyles.grow}
          onPress={() => onResolve('replace')}
        />
        <Button
          label={t('common:cancel')}
          variant="surface"
          isCompact
          style={layoutStyles.grow}
          onPress={cancelImport}
        />
      </Row>
    </>
  );
  return (
    <Sheet title={t('conflict.title', { count: conflicts.length })} onClose={cancelImport} footer={footer}>
      <Text color="textSecondary">{t('conflict.message', { count: conflicts.length })}</Text>
      <Card>
        {conflicts.slice(0, MAX_LISTED_CONFLICT_COUNT).map((conflict) => (
          <ConflictRow key={conflict.stored.id} {...conflict} />
        ))}
        {unlistedCount > 0 && <Hint>{t('conflict.more', { unlistedCount })}</Hint>}
      </Card>
    </Sheet>
  );
}

function ConflictRow({ incoming, stored }: { incoming: Template; stored: Template }): ReactNode {
  const { t } = useTranslation('templates');
  const getName = useTemplateName();
  const getSummary = useTemplateSummary();
  const describeVersion = (template: Template): string =>
    [
      template.name !== stored.name && getName(template),
      incoming.kind !== stored.kind && t(`kinds.${template.kind}.name`),
      getSummary(template),
    ]
      .filter(Boolean)
      .join(' · ');
  return (
    <Row gap="md">
      <IconTile icon={TEMPLATE_KIND_ICONS[stored.kind]} />
      <View style={layoutStyles.fill}>
        <Text isBold>{getName(stored)}</Text>
        <Hint>{t('conflict.stored', { summary: describeVersion(stored) })}</Hint>
        <Hint>{t('conflict.incoming', { summary: describeVersion(incoming) })}</Hint>
      </View>
    </Row>
  );
}
