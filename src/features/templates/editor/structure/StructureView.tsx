import Blocks from 'lucide-react-native/icons/blocks';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, type Ref, useDeferredValue, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { addSection } from '../../../../domain/template/sectionEdits';
import { Button } from '../../../../ui/Button';
import { Row } from '../../../../ui/Layout';
import { useEditorActions, useEditorSelector } from '../editorContext';
import { EditorScrollView } from '../EditorScrollView';
import { NameField } from '../NameField';
import { CollapsedSection } from './CollapsedSection';
import { OpenSection } from './OpenSection';

/** Enough to fill the screen. The other sections render after the first frame. */
const FIRST_FRAME_SECTION_COUNT = 10;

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
  const { unfinishedItemCounts } = useEditorSelector((state) => state.itemAnalysis);
  const renderedCount = useDeferredValue(Infinity, FIRST_FRAME_SECTION_COUNT);
  // The index is the key, because the id changes while the title is typed.
  return sections
    .slice(0, renderedCount)
    .map((section, index) =>
      index === openSectionIndex ? (
        <OpenSection key={index} section={section} sectionIndex={index} titleRef={titleRef} />
      ) : (
        <CollapsedSection
          key={index}
          section={section}
          sectionIndex={index}
          unfinishedItemCount={unfinishedItemCounts[index] ?? 0}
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
