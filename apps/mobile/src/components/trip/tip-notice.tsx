import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui';

/** Accompanies every amount or rate of a tip. */
export function TipNotice(): ReactNode {
  const { t } = useTranslation();
  return (
    <Text variant="caption" color="textMuted">
      {t('common.tipNotice')}
    </Text>
  );
}
