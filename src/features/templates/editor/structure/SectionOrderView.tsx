import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { moveSection } from '../../../../domain/template/sectionEdits';
import { Button } from '../../../../ui/Button';
import { RowGroup } from '../../../../ui/Card';
import { layoutStyles, Row } from '../../../../ui/Layout';
import { Text } from '../../../../ui/Text';
import { describeSection, getSectionTitle } from '../descriptions';
import { useEditorActions, useEditorSelector } from '../editorContext';
import { EditorScrollView } from '../EditorScrollView';
import { SortableList } from './SortableList';

export function SectionOrderView(): ReactNode {
  const { t } = useTranslation('editor');
  const { editTemplate, setLocation } = useEditorActions();
  const sections = useEditorSelector(({ visibleTemplate }) => visibleTemplate.sections);
  return (
    <EditorScrollView>
      <Row gap="md">
        <Text variant="caption" color="textSecondary" style={layoutStyles.fill}>
          {t('section.reorderHint')}
        </Text>
        <Button
          label={t('done', { ns: 'common' })}
          variant="secondary"
          isCompact
          onPress={() => setLocation({ view: 'structure' })}
        />
      </Row>
      <RowGroup>
        <SortableList
          elements={sections}
          getRowText={(section) => ({
            title: getSectionTitle(section, t),
            subtitle: describeSection(section, t),
          })}
          onOpen={(sectionIndex) => setLocation({ sheet: { kind: 'section', sectionIndex } })}
          onMove={(fromIndex, toIndex) =>
            editTemplate((template) => moveSection(template, fromIndex, toIndex))
          }
        />
      </RowGroup>
    </EditorScrollView>
  );
}
