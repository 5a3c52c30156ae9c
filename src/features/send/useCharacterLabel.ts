import { useTranslation } from 'react-i18next';
import { findBlankCharacterName } from '../../domain/send/characterNames';

/** Returns `character`, or its name if it is invisible. */
export function useCharacterLabel(character: string): string {
  const { t } = useTranslation('send');
  const name = findBlankCharacterName(character);
  return name ? t(`replacements.names.${name}`) : character;
}
