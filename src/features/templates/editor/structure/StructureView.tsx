import Blocks from 'lucide-react-native/icons/blocks';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, type Ref, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { addSection } from '../../../../domain/template/sectionEdits';
import { collectFieldIds, findItemProblems } from '../../../../domain/template/templateProblems';
import { Button } from '../../../../ui/Button';
import { Row } from '../../../../ui/Layout';
import { useEditorActions, useEditorSelector } from '../editorContext';
import { EditorScrollView } from '../EditorScrollView';
import { NameField } from '../NameField';
import { CollapsedSection } from './CollapsedSection';
import { OpenSection } from './OpenSection';

export function StructureView(): ReactNode {
  const titleRef = useRef<TextInput>(null);
  return (
    <EditorScrollView>
      <NameField onNext={() => titleRef.current?.focus()} />
      <Sections titleRef={titleRef} />
      <AddSectionButtons />
    </EditorScrollView>
  );
}

/** One section is open at a time, so the number of mounted rows does not grow with the template. */
function Sections({ titleRef }: { titleRef: Ref<TextInput> }): ReactNode {
  const sections = useEditorSelector(({ visibleTemplate }) => visibleTemplate.sections);
  const openSectionIndex = useEditorSelector((state) => state.openSectionIndex);
  const fieldIds = collectFieldIds({ sections });
  // The index is the key, because the id changes while the title is typed.
  return sections.map((section, index) =>
    index === openSectionIndex ? (
      <OpenSection key={index} section={section} sectionIndex={index} titleRef={titleRef} />
    ) : (
      <CollapsedSection
        key={index}
        section={section}
        sectionIndex={index}
        unfinishedItemCount={
          section.items.filter((item) => findItemProblems(item, fieldIds).length > 0).length
        }
      />
    ),
  );
}

function AddSectionButtons(): ReactNode {
  const { t } = useTranslation('editor');
  const { editTemplate, setLocation } = useEditorActions();
  const sectionCount = useEditorSelector(({ visibleTemplate }) => visibleTemplate.sections.length);
  return (
    <Row wraps>
      <Button
        label={t('section.name')}
        accessibilityLabel={t('section.add')}
        variant="secondary"
        icon={Plus}
        style={styles.button}
        onPress={() => editTemplate(addSection, { openSectionIndex: sectionCount })}
      />
      <Button
        label={t('block.name')}
        accessibilityLabel={t('block.insert')}
        variant="secondary"
        icon={Blocks}
        style={styles.button}
        onPress={() => setLocation({ sheet: { kind: 'blockPicker' } })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: '45%' } });
