import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { renameSection, toggleInsertSource, updateSection } from '../../../../domain/template/sectionEdits';
import { INSERT_SOURCES } from '../../../../domain/template/template';
import { RowGroup } from '../../../../ui/Card';
import { OptionChip } from '../../../../ui/Chip';
import { SwitchRow } from '../../../../ui/SwitchRow';
import { useEditorActions, useEditorSelector } from '../editorContext';
import { EditorTextField } from '../EditorTextField';
import { ChipGroup } from './ChipGroup';

export function SectionForm({ sectionIndex }: { sectionIndex: number }): ReactNode {
  const { t } = useTranslation(['editor', 'common']);
  const { editTemplate, editValue } = useEditorActions();
  const section = useEditorSelector(({ history }) => history.present.sections[sectionIndex]);
  if (!section) {
    return null;
  }
  return (
    <>
      <EditorTextField
        label={t('section.title')}
        value={section.title}
        onChangeText={(title) =>
          editValue('sectionTitle', (template) => renameSection(template, sectionIndex, title))
        }
        enterKeyHint="done"
      />
      <EditorTextField
        label={t('section.shortTitle')}
        value={section.shortTitle ?? ''}
        onChangeText={(text) =>
          editValue('shortTitle', (template) =>
            updateSection(template, sectionIndex, { shortTitle: text || undefined }),
          )
        }
        enterKeyHint="done"
      />
      <RowGroup>
        <SwitchRow
          title={t('section.optional')}
          subtitle={t('section.optionalHint')}
          isOn={section.optional}
          onChange={(optional) =>
            editTemplate((template) => updateSection(template, sectionIndex, { optional }))
          }
        />
      </RowGroup>
      <ChipGroup label={t('section.insertSources')} role="group">
        {INSERT_SOURCES.map((source) => (
          <OptionChip
            key={source}
            label={t(`common:insertSources.${source}`)}
            isSelected={section.insertSources?.includes(source) ?? false}
            onPress={() => editTemplate((template) => toggleInsertSource(template, sectionIndex, source))}
          />
        ))}
      </ChipGroup>
    </>
  );
}
