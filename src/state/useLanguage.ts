import { useTranslation } from 'react-i18next';
import { type Language, selectLanguage } from '../domain/language';

/** Returns the language of the app's own text. A report's language is `Run.language`. */
export function useLanguage(): Language {
  return selectLanguage([useTranslation().i18n.language]);
}
