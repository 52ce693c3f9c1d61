import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RadioRow, useHasLargeText } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { LANGUAGE_NAMES, LANGUAGES } from '@/i18n/languages';

export function LanguagePicker(): ReactNode {
  const { t, i18n } = useTranslation();
  const currentLanguage = useLanguage();
  const hasTwoColumns = !useHasLargeText();
  return (
    <View role="radiogroup" aria-label={t('account.profile.language')} className="flex-row flex-wrap gap-2">
      {LANGUAGES.map((language) => (
        <RadioRow
          key={language}
          className={hasTwoColumns ? 'grow basis-[40%]' : 'w-full'}
          title={LANGUAGE_NAMES[language]}
          selected={language === currentLanguage}
          onPress={() => void i18n.changeLanguage(language)}
        />
      ))}
    </View>
  );
}
