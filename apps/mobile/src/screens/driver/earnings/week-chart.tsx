import type { DailyEarnings } from '@tipahiya/shared';
import { isToday } from 'date-fns/isToday';
import { Decimal } from 'decimal.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountRow, Card, Divider, Text } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { formatRupees } from '@/lib/format';
import { formatDate } from '@/lib/format-date';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 84;
// Seven columns share the card's width, so their labels shrink to fit instead of following the font scale.
const COLUMN_LABEL_PROPS = { numberOfLines: 1, adjustsFontSizeToFit: true, maxFontSizeMultiplier: 1 };

interface WeekChartProps {
  /** Oldest first. */
  days: DailyEarnings[];
  fetchedAtMs: number;
}

/** Shows fares only, because the tips belong to the platform. */
export function WeekChart({ days, fetchedAtMs }: WeekChartProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const lastDay = days.at(-1);
  if (!lastDay) return null;
  const fareTotals = days.map((day) => day.fareTotal);
  const maxFareTotal = Math.max(1, ...fareTotals.map(Number));

  return (
    <Card variant="muted">
      <View accessible>
        <Text variant="label" color="textMuted">
          {isToday(fetchedAtMs)
            ? t('driver.earnings.todayFares')
            : formatDate(lastDay.date, 'date', language)}
        </Text>
        <Text variant="amount">{formatRupees(lastDay.fareTotal)}</Text>
        <Text color="textMuted">
          {t('driver.earnings.summary', { count: lastDay.tripCount, tips: formatRupees(lastDay.tipTotal) })}
        </Text>
      </View>
      <View className="-mx-2 flex-row items-end">
        {days.map((day) => (
          <DayBar key={day.date} day={day} maxFareTotal={maxFareTotal} isHighlighted={day === lastDay} />
        ))}
      </View>
      <Divider />
      <AmountRow
        label={t('driver.earnings.week')}
        value={formatRupees(Decimal.sum(...fareTotals).toFixed(2))}
      />
    </Card>
  );
}

interface DayBarProps {
  day: DailyEarnings;
  maxFareTotal: number;
  isHighlighted: boolean;
}

function DayBar({ day, maxFareTotal, isHighlighted }: DayBarProps): ReactNode {
  const weekday = formatDate(day.date, 'weekday', useLanguage());
  const fareTotal = Number(day.fareTotal);
  const height = Math.max(MIN_BAR_HEIGHT, (fareTotal / maxFareTotal) * MAX_BAR_HEIGHT);
  const color = isHighlighted ? 'text' : 'textMuted';
  return (
    <View
      accessible
      role="img"
      aria-label={`${weekday} ${formatRupees(day.fareTotal)}`}
      className="flex-1 items-center gap-1"
    >
      {day.tripCount > 0 && (
        <Text {...COLUMN_LABEL_PROPS} variant="caption" color={color}>
          {Math.round(fareTotal)}
        </Text>
      )}
      <View className={`w-6 rounded-md ${isHighlighted ? 'bg-primary' : 'bg-disabled'}`} style={{ height }} />
      <Text {...COLUMN_LABEL_PROPS} variant={isHighlighted ? 'label' : 'caption'} color={color}>
        {weekday}
      </Text>
    </View>
  );
}
