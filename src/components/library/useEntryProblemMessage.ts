import { useTranslation } from 'react-i18next';
import { type EntryProblem, MAX_TEXT_LENGTHS } from '../../domain/library/libraryEntry';

export function useEntryProblemMessage(): (problem: EntryProblem) => string {
  const { t } = useTranslation('library');
  return ({ code, field }) =>
    t(`problems.${code}`, {
      field: t(`fields.${field}`),
      maxLength: field === 'pzn' ? undefined : MAX_TEXT_LENGTHS[field],
    });
}
