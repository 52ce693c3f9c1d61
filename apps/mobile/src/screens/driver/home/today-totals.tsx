import { isToday } from 'date-fns/isToday';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Icon } from '@/components/ui';
import { formatRupees } from '@/lib/format';
import { useDriverNavigation } from '@/navigation/driver-routes';
import { useEarningsQuery } from '@/queries/earnings';
import { StatRow, type Stat } from '../stat-row';

const UNKNOWN_VALUE = '–';

/** Opens Earnings, which reports a failure to load the totals. */
export function TodayTotals(): ReactNode {
  const { t } = useTranslation();
  const navigation = useDriverNavigation();
  const { data: earnings, dataUpdatedAt } = useEarningsQuery();
  // The disk cache may be from an earlier day.
  const today = isToday(dataUpdatedAt) ? earnings?.days.at(-1) : undefined;

  const stats: Stat[] = [
    { label: t('driver.earnings.today'), value: today ? formatRupees(today.fareTotal) : UNKNOWN_VALUE },
    { label: t('driver.earnings.trips'), value: today ? String(today.tripCount) : UNKNOWN_VALUE },
    { label: t('driver.earnings.tips'), value: today ? formatRupees(today.tipTotal) : UNKNOWN_VALUE },
  ];
  return (
    <Card
      variant="muted"
      className="flex-row items-center py-3"
      accessibilityLabel={stats.map(({ label, value }) => `${label} ${value}`).join(', ')}
      onPress={() => navigation.navigate('Earnings')}
    >
      <StatRow stats={stats} />
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Card>
  );
}
