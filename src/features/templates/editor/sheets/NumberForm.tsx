import Calculator from 'lucide-react-native/icons/calculator';
import Diff from 'lucide-react-native/icons/diff';
import { type ReactNode, type Ref, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { NumberField, useNumberError } from '../../../../components/NumberField';
import { formatDecimal, parseNumberInput, toggleSign } from '../../../../domain/numberInput';
import { type ItemPath, updateItem } from '../../../../domain/template/itemEdits';
import { SCORE_INPUTS } from '../../../../domain/template/template';
import { isMinAboveMax } from '../../../../domain/template/templateProblems';
import { useLanguage } from '../../../../state/useLanguage';
import { ActionChip, OptionChip } from '../../../../ui/Chip';
import { IconButton } from '../../../../ui/IconButton';
import { InlineError } from '../../../../ui/InlineError';
import { Column, Row } from '../../../../ui/Layout';
import { useEditorActions } from '../editorContext';
import { EditorTextField } from '../EditorTextField';
import { ChipGroup } from './ChipGroup';
import { useItemProperty } from './useItemProperty';

export function NumberForm({
  path,
  canFeedCalculator,
}: {
  path: ItemPath;
  canFeedCalculator: boolean;
}): ReactNode {
  const { t } = useTranslation('editor');
  const { editValue } = useEditorActions();
  const maxRef = useRef<TextInput>(null);
  const unit = useItemProperty(path, 'unit') ?? '';
  const range = { min: useItemProperty(path, 'min'), max: useItemProperty(path, 'max') };
  return (
    <>
      <EditorTextField
        label={t('number.unit')}
        value={unit}
        onChangeText={(text) =>
          editValue('unit', (template) => updateItem(template, path, { unit: text || undefined }))
        }
        autoCapitalize="none"
        enterKeyHint="done"
      />
      <Column gap="xs">
        <Row wraps style={styles.limits}>
          <LimitField path={path} limit="min" onNext={() => maxRef.current?.focus()} />
          <LimitField ref={maxRef} path={path} limit="max" />
        </Row>
        {isMinAboveMax(range) && <InlineError message={t('problems.minAboveMax')} />}
      </Column>
      {canFeedCalculator && <ScoreInputChips path={path} />}
    </>
  );
}

interface LimitFieldProps {
  path: ItemPath;
  limit: 'min' | 'max';
  onNext?: () => void;
  ref?: Ref<TextInput>;
}

/** Holds the text as typed. While it is not a number, the limit keeps its last valid value. */
function LimitField({ path, limit, ...fieldProps }: LimitFieldProps): ReactNode {
  const { t } = useTranslation('editor');
  const { editValue } = useEditorActions();
  const language = useLanguage();
  const storedValue = useItemProperty(path, limit);
  const [text, setText] = useState(storedValue === undefined ? '' : formatDecimal(storedValue, language));
  const error = useNumberError(text === '-' ? '' : text, {});
  const label = t(`number.${limit}`);

  function changeText(newText: string): void {
    setText(newText);
    const input = parseNumberInput(newText === '-' ? '' : newText);
    if (input.status !== 'malformed') {
      const value = input.status === 'valid' ? input.value : undefined;
      editValue(limit, (template) => updateItem(template, path, { [limit]: value }));
    }
  }

  return (
    <NumberField
      {...fieldProps}
      label={label}
      value={text}
      onChangeText={changeText}
      error={error}
      textVariant="body"
      style={styles.limit}
      // The iOS number pad has no minus key.
      accessory={
        <IconButton
          icon={Diff}
          label={t('number.toggleSign', { label })}
          color="textSecondary"
          onPress={() => changeText(toggleSign(text))}
        />
      }
    />
  );
}

function ScoreInputChips({ path }: { path: ItemPath }): ReactNode {
  const { t } = useTranslation('editor');
  const { editTemplate } = useEditorActions();
  const selectedInput = useItemProperty(path, 'scoreInput');
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <ChipGroup label={t('number.scoreInput')} role="group">
      {SCORE_INPUTS.filter((input) => isExpanded || input === selectedInput).map((input) => (
        <OptionChip
          key={input}
          label={t(`scoreInputs.${input}`)}
          isSelected={input === selectedInput}
          onPress={() =>
            editTemplate((template) =>
              updateItem(template, path, { scoreInput: input === selectedInput ? undefined : input }),
            )
          }
        />
      ))}
      {!isExpanded && (
        <ActionChip
          label={t('number.chooseScoreInput')}
          icon={Calculator}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ChipGroup>
  );
}

const styles = StyleSheet.create({
  limits: { alignItems: 'flex-start' },
  limit: { flexGrow: 1, flexBasis: 130 },
});
