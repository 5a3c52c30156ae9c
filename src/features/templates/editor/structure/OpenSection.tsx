import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ReactNode, type Ref, useContext, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, StyleSheet, type TextInput, View } from 'react-native';
import { renameSection } from '../../../../domain/template/sectionEdits';
import type { Section } from '../../../../domain/template/template';
import { Divider } from '../../../../ui/Card';
import { IconButton } from '../../../../ui/IconButton';
import { Column, layoutStyles, Row } from '../../../../ui/Layout';
import { fontFamilies, radii, spacing, useTheme } from '../../../../ui/theme';
import { useEditorActions } from '../editorContext';
import { EditorScrollContext } from '../EditorScrollView';
import { EditorTextField } from '../EditorTextField';
import { FastEntryField } from '../FastEntryField';
import { AddItemChips } from './AddItemChips';
import { ItemList } from './ItemList';

/** Keeps the collapsed section above the open one in view. */
const PRECEDING_CARD_OFFSET = 84;

interface OpenSectionProps {
  section: Section;
  sectionIndex: number;
  titleRef: Ref<TextInput>;
}

/** Returns a layout handler that scrolls to the section once, since closing the one above it moves it. */
function useScrollOnOpen(sectionIndex: number): (event: LayoutChangeEvent) => void {
  const scrollRef = useContext(EditorScrollContext);
  const needsScroll = useRef(sectionIndex > 0);
  return ({ nativeEvent }) => {
    if (needsScroll.current) {
      needsScroll.current = false;
      scrollRef?.current?.scrollTo({ y: nativeEvent.layout.y - PRECEDING_CARD_OFFSET, animated: false });
    }
  };
}

export function OpenSection({ section, sectionIndex, titleRef }: OpenSectionProps): ReactNode {
  const { t } = useTranslation('editor');
  const { editValue, setLocation } = useEditorActions();
  const backgroundColor = useTheme().colors.surface;
  const entryRef = useRef<TextInput>(null);
  const scrollToSection = useScrollOnOpen(sectionIndex);
  const hasItems = section.items.length > 0;
  return (
    <View onLayout={scrollToSection} style={[styles.card, { backgroundColor }]}>
      <Row style={styles.header}>
        <EditorTextField
          ref={titleRef}
          label={t('section.title')}
          isLabelHidden
          placeholder={t('section.titlePlaceholder')}
          value={section.title}
          onChangeText={(title) =>
            editValue('sectionTitle', (template) => renameSection(template, sectionIndex, title))
          }
          // The first section of a new template follows the name field.
          autoFocus={sectionIndex > 0 && section.title === '' && !hasItems}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => entryRef.current?.focus()}
          style={layoutStyles.fill}
          inputStyle={styles.titleInput}
        />
        <IconButton
          icon={Ellipsis}
          label={t('section.options')}
          color="textSecondary"
          onPress={() => setLocation({ sheet: { kind: 'section', sectionIndex } })}
        />
        <IconButton
          icon={ChevronUp}
          label={t('section.collapse')}
          color="textSecondary"
          onPress={() => setLocation({ openSectionIndex: undefined })}
        />
      </Row>
      <Divider />
      <ItemList sectionIndex={sectionIndex} items={section.items} />
      {hasItems && <Divider />}
      <Column gap="sm" style={styles.footer}>
        <FastEntryField
          ref={entryRef}
          target={{ kind: 'findings', sectionIndex }}
          label={t('fastEntry.label')}
          isLabelHidden
          placeholder={t('fastEntry.label')}
          hint={t('fastEntry.hint')}
        />
        <AddItemChips sectionIndex={sectionIndex} />
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card },
  header: { gap: 0, paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingVertical: spacing.md },
  titleInput: { fontFamily: fontFamilies.bold },
  footer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
