import type { Earnings, Settlement } from '@tipahiya/shared';
import { Decimal } from 'decimal.js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountRow, Card, Dialog, ListRow, Text } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { formatRupees } from '@/lib/format';
import { formatDate } from '@/lib/format-date';

export function TipBalanceCard({ earnings }: { earnings: Earnings }): ReactNode {
  const { t } = useTranslation();
  const balance = new Decimal(earnings.tipBalance);
  const isOwed = balance.greaterThan(0);
  return (
    <Card>
      <AmountRow
        emphasized
        label={t(balance.lessThan(0) ? 'driver.earnings.balanceOverpaid' : 'driver.earnings.balanceOwed')}
        value={formatRupees(balance.abs().toFixed(2))}
        detail={isOwed ? undefined : t('driver.earnings.balanceSettled')}
      />
      {isOwed && (
        <View className="rounded-control bg-warning-surface px-3.5 py-3">
          <Text variant="label" color="warning">
            {t('driver.earnings.howToPay')}
          </Text>
          <Text selectable color="warning">
            {earnings.paymentInstructions ?? t('driver.earnings.askSupport')}
          </Text>
        </View>
      )}
      {earnings.settlements.length > 0 && <SettlementsRow settlements={earnings.settlements} />}
    </Card>
  );
}

function SettlementsRow({ settlements }: { settlements: Settlement[] }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const title = t('driver.earnings.settlements');
  return (
    <>
      <ListRow showChevron icon="receipt-outline" title={title} onPress={() => setIsDialogOpen(true)} />
      {isDialogOpen && (
        <Dialog visible title={title} closeLabel={t('common.close')} onClose={() => setIsDialogOpen(false)}>
          {settlements.map(({ id, amount, reference, settledAt }) => (
            <AmountRow
              key={id}
              label={formatDate(settledAt, 'date', language)}
              value={formatRupees(amount)}
              detail={Number(amount) < 0 ? t('driver.earnings.correction', { reference }) : reference}
            />
          ))}
        </Dialog>
      )}
    </>
  );
}
