import { useTranslation } from 'react-i18next';
import { getLanguage, type Language } from '@/i18n/languages';

export function useLanguage(): Language {
  return getLanguage(useTranslation().i18n);
}
