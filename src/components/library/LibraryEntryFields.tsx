import { type ReactNode, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import type { EntryField, EntryProblem, LibraryEntryValues } from '../../domain/library/libraryEntry';
import { matchesSearch } from '../../domain/searchText';
import { useLibrarySummaryQuery } from '../../state/library/useLibrary';
import { ActionChip } from '../../ui/Chip';
import { Row } from '../../ui/Layout';
import { TextField, type TextFieldProps } from '../../ui/TextField';
import { NumberField } from '../NumberField';
import { useEntryProblemMessage } from './useEntryProblemMessage';

const MAX_SUGGESTION_COUNT = 3;

interface LibraryEntryFieldsProps {
  values: LibraryEntryValues;
  problems: readonly EntryProblem[];
  autoFocusField: EntryField | undefined;
  /** Shown below the PZN. */
  pznNotice: ReactNode;
  onChange: (field: EntryField, text: string) => void;
}

export function LibraryEntryFields({
  values,
  problems,
  autoFocusField,
  pznNotice,
  onChange,
}: LibraryEntryFieldsProps): ReactNode {
  const { t } = useTranslation('library');
  const getProblemMessage = useEntryProblemMessage();
  const nameRef = useRef<TextInput>(null);
  const ingredientRef = useRef<TextInput>(null);
  const categoryRef = useRef<TextInput>(null);

  function getFieldProps(field: EntryField): Omit<TextFieldProps, 'label'> {
    const problem = problems.find((candidate) => candidate.field === field);
    return {
      value: values[field],
      onChangeText: (text) => onChange(field, text),
      error: problem && getProblemMessage(problem),
      autoFocus: field === autoFocusField,
    };
  }

  return (
    <>
      <NumberField
        {...getFieldProps('pzn')}
        label={t('fields.pzn')}
        placeholder={t('form.pznPlaceholder')}
        inputMode="numeric"
        textVariant="body"
        onNext={() => nameRef.current?.focus()}
      />
      {pznNotice}
      <TextField
        {...getFieldProps('name')}
        ref={nameRef}
        label={t('fields.name')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => ingredientRef.current?.focus()}
      />
      <TextField
        {...getFieldProps('ingredient')}
        ref={ingredientRef}
        label={t('form.optionalField', { field: t('fields.ingredient') })}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => categoryRef.current?.focus()}
      />
      <TextField
        {...getFieldProps('category')}
        ref={categoryRef}
        label={t('form.optionalField', { field: t('fields.category') })}
        enterKeyHint="done"
      />
      <CategorySuggestions text={values.category} onSelect={(category) => onChange('category', category)} />
    </>
  );
}

interface CategorySuggestionsProps {
  text: string;
  onSelect: (category: string) => void;
}

function CategorySuggestions({ text, onSelect }: CategorySuggestionsProps): ReactNode {
  const categories = useLibrarySummaryQuery().data?.categories;
  const suggestions = useMemo(
    () => (categories ?? []).filter((category) => category !== text && matchesSearch(category, text)),
    [categories, text],
  );
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <Row wraps>
      {suggestions.slice(0, MAX_SUGGESTION_COUNT).map((category) => (
        <ActionChip key={category} label={category} onPress={() => onSelect(category)} />
      ))}
    </Row>
  );
}
