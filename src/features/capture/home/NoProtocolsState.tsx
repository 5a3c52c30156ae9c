import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAddStarterTemplates } from '../../../components/templates/useAddStarterTemplates';
import { useCreateTemplate } from '../../../components/templates/useCreateTemplate';
import { useTemplateImport } from '../../../components/templates/useTemplateImport';
import { Button } from '../../../ui/Button';
import { Column, layoutStyles, Row } from '../../../ui/Layout';
import { Text } from '../../../ui/Text';
import { useIsShort } from '../../../ui/useIsShort';
import { FindingsIllustration } from './FindingsIllustration';

export function NoProtocolsState({ hasOtherTemplates }: { hasOtherTemplates: boolean }): ReactNode {
  const { t } = useTranslation('capture');
  const isShort = useIsShort();
  const starters = useAddStarterTemplates();
  const creation = useCreateTemplate();
  const fileImport = useTemplateImport();
  return (
    <Column gap="xl" style={styles.container}>
      {!isShort && <FindingsIllustration />}
      <Column gap="sm">
        <Text role="heading" variant="title" isCentered>
          {t(hasOtherTemplates ? 'home.noProtocolTitle' : 'home.emptyTitle')}
        </Text>
        <Text color="textSecondary" isCentered>
          {t('home.emptyMessage')}
        </Text>
      </Column>
      <Column gap="sm">
        <Button label={t('home.addStarters')} onPress={starters.addStarterTemplates} />
        <Row wraps>
          <Button
            label={t('home.createTemplate')}
            variant="secondary"
            onPress={() => creation.createTemplate('protocol')}
            style={layoutStyles.grow}
          />
          <Button
            label={t('home.import')}
            variant="secondary"
            onPress={fileImport.importFromPicker}
            style={layoutStyles.grow}
          />
        </Row>
        <Button
          label={t('home.receive')}
          variant="plain"
          isCompact
          onPress={() => router.navigate('/receive')}
        />
      </Column>
      {starters.overlay}
      {creation.overlay}
      {fileImport.overlay}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', alignSelf: 'center', width: '100%', maxWidth: 420 },
});
