import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { changeItemType, type ItemPath, renameItem, updateItem } from '../../../../domain/template/itemEdits';
import { listPlaceholderTargets } from '../../../../domain/template/placeholderUses';
import { ITEM_TYPES } from '../../../../domain/template/template';
import { hasPlaceholder } from '../../../../domain/template/templateProblems';
import { RowGroup } from '../../../../ui/Card';
import { OptionChip } from '../../../../ui/Chip';
import { Hint } from '../../../../ui/Hint';
import { SwitchRow } from '../../../../ui/SwitchRow';
import { useEditorActions, useEditorSelector } from '../editorContext';
import { PlaceholderField } from '../PlaceholderField';
import { RequiredTextField } from '../RequiredTextField';
import { ChipGroup } from './ChipGroup';
import { NumberForm } from './NumberForm';
import { OptionsForm } from './OptionsForm';
import { useItemProperty } from './useItemProperty';

export function ItemForm({ path }: { path: ItemPath }): ReactNode {
  const { t } = useTranslation('editor');
  const type = useItemProperty(path, 'type');
  const isSnippet = useEditorSelector(({ history }) => history.present.kind === 'snippet');
  const optionEntryRef = useRef<TextInput>(null);
  return (
    <>
      <LabelField
        path={path}
        onNext={type === 'choice' ? () => optionEntryRef.current?.focus() : undefined}
      />
      {type === 'variable' && <Hint>{t('item.variableHint')}</Hint>}
      {type === 'finding' && <NormalTextField path={path} />}
      {(type === 'finding' || type === 'choice') && (
        <OptionsForm path={path} type={type} entryRef={optionEntryRef} />
      )}
      {type === 'number' && <NumberForm path={path} canFeedCalculator={!isSnippet} />}
      {type === 'choice' && <FlagSwitch path={path} flag="multi" />}
      {!isSnippet && <FlagSwitch path={path} flag="required" />}
      <TypeChips path={path} canBeFinding={!isSnippet} />
    </>
  );
}

function LabelField({ path, onNext }: { path: ItemPath; onNext?: () => void }): ReactNode {
  const { t } = useTranslation('editor');
  const { editValue } = useEditorActions();
  const label = useItemProperty(path, 'label') ?? '';
  return (
    <RequiredTextField
      label={t('item.label')}
      value={label}
      onChangeText={(text) => editValue('label', (template) => renameItem(template, path, text))}
      error={hasPlaceholder(label) ? t('problems.misplacedPlaceholder') : undefined}
      blankError={t('problems.emptyLabel')}
      onNext={onNext}
    />
  );
}

function NormalTextField({ path }: { path: ItemPath }): ReactNode {
  const { t } = useTranslation('editor');
  const { editValue } = useEditorActions();
  const normalText = useItemProperty(path, 'normalText') ?? '';
  const template = useEditorSelector(({ history }) => history.present);
  return (
    <PlaceholderField
      label={t('item.normalText')}
      placeholder={t('item.normalTextPlaceholder')}
      value={normalText}
      onChangeText={(text) =>
        editValue('normalText', (current) => updateItem(current, path, { normalText: text || undefined }))
      }
      targets={listPlaceholderTargets(template).filter(({ kind }) => kind !== 'section')}
      initialChipCount={2}
      sectionIndex={path.sectionIndex}
    />
  );
}

function FlagSwitch({ path, flag }: { path: ItemPath; flag: 'multi' | 'required' }): ReactNode {
  const { t } = useTranslation('editor');
  const { editTemplate } = useEditorActions();
  const isSet = useItemProperty(path, flag) ?? false;
  return (
    <RowGroup>
      <SwitchRow
        title={t(`item.${flag}`)}
        subtitle={t(`item.${flag}Hint`)}
        isOn={isSet}
        onChange={(isOn) =>
          editTemplate((template) => updateItem(template, path, { [flag]: isOn || undefined }))
        }
      />
    </RowGroup>
  );
}

function TypeChips({ path, canBeFinding }: { path: ItemPath; canBeFinding: boolean }): ReactNode {
  const { t } = useTranslation('editor');
  const { editValue } = useEditorActions();
  const selectedType = useItemProperty(path, 'type');
  return (
    <ChipGroup label={t('item.type')} role="radiogroup">
      {ITEM_TYPES.filter((type) => canBeFinding || type !== 'finding').map((type) => (
        <OptionChip
          key={type}
          role="radio"
          label={t(`itemTypes.${type}`)}
          isSelected={type === selectedType}
          onPress={() => editValue('type', (template) => changeItemType(template, path, type))}
        />
      ))}
    </ChipGroup>
  );
}
