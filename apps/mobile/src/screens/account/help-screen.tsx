import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppScreen } from '@/components/app-screen';
import { QueryStatus } from '@/components/request-error';
import { Banner, Card, Divider, IconDisc, ListRow, Text } from '@/components/ui';
import { useDialer } from '@/hooks/use-dialer';
import { formatPhone } from '@/lib/format';
import { useSupportPhoneQuery } from '@/queries/support';

const TOPICS = [
  { key: 'fare', icon: 'speedometer-outline' },
  { key: 'tip', icon: 'calculator-outline' },
  { key: 'payment', icon: 'cash-outline' },
] as const;

const DATA_SOURCES = ['openStreetMap', 'geoNames', 'pinCodes', 'airports', 'transit'] as const;

export function HelpScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <AppScreen title={t('account.help.title')}>
      <SupportContact />
      {TOPICS.map(({ key, icon }) => (
        <View key={key} className="flex-row gap-3 pt-1">
          <IconDisc icon={icon} />
          <View className="flex-1 gap-1">
            <Text role="heading" variant="subtitle">
              {t(`account.help.topics.${key}.title`)}
            </Text>
            <Text color="textMuted">{t(`account.help.topics.${key}.body`)}</Text>
          </View>
        </View>
      ))}
      <Divider />
      <View className="gap-1">
        <Text role="heading" variant="label">
          {t('account.help.credits.title')}
        </Text>
        {DATA_SOURCES.map((source) => (
          <Text key={source} variant="caption" color="textMuted">
            {t(`account.help.credits.${source}`)}
          </Text>
        ))}
      </View>
    </AppScreen>
  );
}

function SupportContact(): ReactNode {
  const { t } = useTranslation();
  const supportPhone = useSupportPhoneQuery();
  const { openDialer, errorMessage } = useDialer();
  const phone = supportPhone.data;
  if (!phone) return <QueryStatus query={supportPhone} />;

  return (
    <Card className="py-1">
      <ListRow
        showChevron
        icon="call"
        tone="success"
        title={t('account.help.callSupport')}
        subtitle={formatPhone(phone)}
        onPress={() => openDialer(phone)}
      />
      {errorMessage !== null && <Banner tone="error" message={errorMessage} />}
    </Card>
  );
}
