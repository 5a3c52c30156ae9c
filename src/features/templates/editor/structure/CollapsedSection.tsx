import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import type { Section } from '../../../../domain/template/template';
import { Icon } from '../../../../ui/Icon';
import { radii, spacing, useTheme } from '../../../../ui/theme';
import { Touchable } from '../../../../ui/Touchable';
import { describeSection, getSectionTitle } from '../descriptions';
import { useEditorActions } from '../editorContext';
import { RowText } from './RowText';

interface CollapsedSectionProps {
  section: Section;
  sectionIndex: number;
  unfinishedItemCount: number;
}

export const CollapsedSection = memo(function CollapsedSection({
  section,
  sectionIndex,
  unfinishedItemCount,
}: CollapsedSectionProps): ReactNode {
  const { t } = useTranslation('editor');
  const { setLocation } = useEditorActions();
  const backgroundColor = useTheme().colors.surface;

  function openSection(): void {
    // A field that kept the focus would scroll the view back to itself as the content grows.
    Keyboard.dismiss();
    setLocation({ openSectionIndex: sectionIndex });
  }

  return (
    <Touchable aria-expanded={false} onPress={openSection} style={[styles.card, { backgroundColor }]}>
      <RowText
        title={getSectionTitle(section, t)}
        subtitle={describeSection(section, t)}
        error={
          unfinishedItemCount > 0 ? t('section.unfinishedItems', { count: unfinishedItemCount }) : undefined
        }
      />
      <Icon source={ChevronDown} color="textSecondary" />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
});
