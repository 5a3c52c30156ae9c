import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Section, Template } from '../../domain/template/template';
import { Card, RowGroup } from '../../ui/Card';
import { Hint } from '../../ui/Hint';
import { SectionLabel } from '../../ui/SectionLabel';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';

const MAX_LISTED_SECTION_COUNT = 30;
const MAX_PATTERN_LINE_COUNT = 30;

/** Lists a template's sections with their items, and its output pattern, which is a snippet's text. */
export function TemplateOutline({ template }: { template: Template }): ReactNode {
  const { t } = useTranslation('sharing');
  const sections = template.kind === 'snippet' ? [] : template.sections;
  const unlistedCount = sections.length - MAX_LISTED_SECTION_COUNT;
  if (sections.length === 0 && template.outputPattern === '') {
    return null;
  }
  return (
    <>
      <SectionLabel>{t('receive.contents')}</SectionLabel>
      {sections.length > 0 && (
        <RowGroup>
          {sections.slice(0, MAX_LISTED_SECTION_COUNT).map((section) => (
            <SectionRow key={section.id} section={section} />
          ))}
        </RowGroup>
      )}
      {unlistedCount > 0 && <Hint>{t('receive.moreSections', { count: unlistedCount })}</Hint>}
      {template.outputPattern !== '' && (
        <Card>
          <Text variant="report" numberOfLines={MAX_PATTERN_LINE_COUNT}>
            {template.outputPattern}
          </Text>
        </Card>
      )}
    </>
  );
}

function SectionRow({ section }: { section: Section }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Text isBold numberOfLines={2}>
        {section.title.trim() || t('untitled')}
      </Text>
      {section.items.length > 0 && (
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {section.items.map(({ label }) => label).join(', ')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md } });
