import { calculateTotalAmount, type Trip } from '@tipahiya/shared';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SuccessDisc, Text, useHasLargeText } from '@/components/ui';
import { useIsTallWindow } from '@/hooks/use-is-tall-window';
import { formatRupees } from '@/lib/format';

interface AmountDueProps {
  trip: Pick<Trip, 'fare' | 'tip'>;
  /** Tells the user to pay the amount, or to collect it. */
  instruction: string;
}

/** Renders nothing for a trip that has not been completed. */
export function AmountDue({ trip: { fare, tip }, instruction }: AmountDueProps): ReactNode {
  const isTallWindow = useIsTallWindow();
  const hasLargeText = useHasLargeText();
  if (fare === null || tip === null) return null;

  return (
    <View accessible className="gap-1">
      <View className={`items-center justify-center gap-3 ${isTallWindow ? '' : 'flex-row'}`}>
        {!hasLargeText && <SuccessDisc size={isTallWindow ? 80 : 52} />}
        <Text variant="amount" numberOfLines={1} adjustsFontSizeToFit className="shrink">
          {formatRupees(calculateTotalAmount(fare, tip))}
        </Text>
      </View>
      <Text variant="subtitle" className="text-center">
        {instruction}
      </Text>
    </View>
  );
}
