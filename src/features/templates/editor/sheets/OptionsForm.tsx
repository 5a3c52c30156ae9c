import ArrowUp from 'lucide-react-native/icons/arrow-up';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { type ItemPath, updateOptions } from '../../../../domain/template/itemEdits';
import { moveElement } from '../../../../domain/template/templateEdits';
import { findOptionsProblem } from '../../../../domain/template/templateProblems';
import { IconButton } from '../../../../ui/IconButton';
import { InlineError } from '../../../../ui/InlineError';
import { Column } from '../../../../ui/Layout';
import { describeItemProblem } from '../descriptions';
import { useEditorActions } from '../editorContext';
import { EditorTextField } from '../EditorTextField';
import { FastEntryField } from '../FastEntryField';
import { usePagination } from '../usePagination';
import { useItemProperty } from './useItemProperty';

const NO_OPTIONS: string[] = [];

interface OptionsFormProps {
  path: ItemPath;
  type: 'choice' | 'finding';
  entryRef: Ref<TextInput>;
}

/** Edits the options of a choice, or the one-tap details of a finding. */
export function OptionsForm({ path, type, entryRef }: OptionsFormProps): ReactNode {
  const { t } = useTranslation('editor');
  const options = useItemProperty(path, 'options') ?? NO_OPTIONS;
  const { pageElements, startIndex, pageControls } = usePagination(options);
  const problem = findOptionsProblem({ type, options });
  // The entry comes first, so that a growing list does not push it behind the keyboard.
  return (
    <Column gap="sm">
      <FastEntryField
        ref={entryRef}
        target={{ kind: 'options', path }}
        label={t(`options.${type}.label`)}
        placeholder={t(`options.${type}.placeholder`)}
        hint={t('options.hint')}
      />
      {problem && <InlineError message={describeItemProblem(problem, t)} />}
      {pageControls}
      {pageElements.map((option, index) => (
        <OptionField key={startIndex + index} path={path} option={option} index={startIndex + index} />
      ))}
    </Column>
  );
}

interface OptionFieldProps {
  path: ItemPath;
  option: string;
  index: number;
}

const OptionField = memo(function OptionField({ path, option, index }: OptionFieldProps): ReactNode {
  const { t } = useTranslation('editor');
  const { editTemplate, editValue } = useEditorActions();
  const editOptions = (update: (options: string[]) => string[]): void =>
    editTemplate((template) => updateOptions(template, path, update));
  return (
    <EditorTextField
      label={t('options.option', { position: index + 1 })}
      isLabelHidden
      value={option}
      onChangeText={(text) =>
        editValue(`option${index}`, (template) =>
          updateOptions(template, path, (options) => options.with(index, text)),
        )
      }
      enterKeyHint="done"
      accessory={
        <>
          {index > 0 && (
            <IconButton
              icon={ArrowUp}
              label={t('options.moveUp', { option })}
              color="textSecondary"
              onPress={() => editOptions((options) => moveElement(options, index, index - 1))}
            />
          )}
          <IconButton
            icon={X}
            label={t('options.remove', { option })}
            color="textSecondary"
            onPress={() => editOptions((options) => options.toSpliced(index, 1))}
          />
        </>
      }
    />
  );
});
