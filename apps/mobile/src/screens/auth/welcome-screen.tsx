import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppScreen } from '@/components/app-screen';
import { WelcomeIllustration } from '@/components/artwork';
import { LanguagePicker } from '@/components/language-picker';
import { Button, Text, useHasLargeText } from '@/components/ui';
import type { AuthScreenProps } from '@/navigation/auth-routes';
import { AuthHeading } from './auth-heading';

export function WelcomeScreen({ navigation }: AuthScreenProps<'Welcome'>): ReactNode {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  return (
    <AppScreen
      hasBackButton={false}
      footer={<Button label={t('common.continue')} onPress={() => navigation.navigate('Phone')} />}
    >
      <View className="grow justify-center gap-4">
        {!hasLargeText && <WelcomeIllustration />}
        <AuthHeading title={t('common.appName')} instruction={t('auth.welcome.tagline')} />
      </View>
      <View className="gap-2">
        <Text variant="label" color="textMuted">
          {t('auth.welcome.chooseLanguage')}
        </Text>
        <LanguagePicker />
      </View>
    </AppScreen>
  );
}
