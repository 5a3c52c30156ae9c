import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '../../../components/StackHeader';
import { Card, RowGroup } from '../../../ui/Card';
import { Hint } from '../../../ui/Hint';
import { Screen, ScreenContent } from '../../../ui/Screen';
import { SectionLabel } from '../../../ui/SectionLabel';
import { TableRow } from '../TableRow';
import { EcgBeat } from './EcgBeat';

export function EcgReferenceScreen(): ReactNode {
  const { t } = useTranslation('tools');
  const values = Object.values(t('ecgReference.values', { returnObjects: true }));
  const axisTypes = Object.values(t('ecgReference.axisTypes', { returnObjects: true }));
  return (
    <Screen header={<StackHeader title={t('ecgReference.title')} exitAction="close" />}>
      <ScreenContent>
        <Card>
          <EcgBeat />
        </Card>
        <SectionLabel>{t('ecgReference.valuesTitle')}</SectionLabel>
        <RowGroup>
          {values.map((row) => (
            <TableRow key={row.name} {...row} />
          ))}
        </RowGroup>
        <SectionLabel>{t('ecgReference.axisTypesTitle')}</SectionLabel>
        <RowGroup>
          {axisTypes.map((row) => (
            <TableRow key={row.name} {...row} />
          ))}
        </RowGroup>
        <Hint icon={Info}>{t('ecgReference.scope')}</Hint>
      </ScreenContent>
    </Screen>
  );
}
