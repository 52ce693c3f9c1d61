import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, type ScreenProps } from '@/components/ui';
import { OfflineBanner } from './connection-status';

interface AppScreenProps extends Omit<ScreenProps, 'back' | 'banner'> {
  /** Pass false for the first screen of a flow. */
  hasBackButton?: boolean;
}

/** A form or list screen, with the back button and the offline banner. */
export function AppScreen({ hasBackButton = true, ...screenProps }: AppScreenProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const back = hasBackButton ? { label: t('common.back'), onPress: () => navigation.goBack() } : undefined;
  return <Screen back={back} banner={<OfflineBanner />} {...screenProps} />;
}
