import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RadioRow } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { LANGUAGE_NAMES, LANGUAGES } from '@/i18n/languages';

export function LanguagePicker(): ReactNode {
  const { t, i18n } = useTranslation();
  const currentLanguage = useLanguage();
  return (
    <View role="radiogroup" aria-label={t('account.profile.language')} className="flex-row flex-wrap gap-2">
      {LANGUAGES.map((language) => (
        <RadioRow
          key={language}
          className="min-w-[40%] flex-1"
          title={LANGUAGE_NAMES[language]}
          selected={language === currentLanguage}
          onPress={() => void i18n.changeLanguage(language)}
        />
      ))}
    </View>
  );
}
