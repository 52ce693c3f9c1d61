import type { Trip } from '@tipahiya/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppScreen } from '@/components/app-screen';
import { StatusHeading } from '@/components/status-heading';
import { AmountDue, PaymentBreakdown, TripRoute } from '@/components/trip';
import { Banner, Button, Card, IconDisc, useAnnouncement } from '@/components/ui';
import { usePendingHails } from '@/hooks/use-driver-state';
import { useDriverServices } from '@/hooks/use-services';
import { useTapGuard } from '@/hooks/use-tap-guard';
import { formatRupees } from '@/lib/format';
import { CommandStatus } from '../command-status';

function TripEndScreen({ tripId, children }: { tripId: string; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { driverTrip } = useDriverServices();
  const hailCount = usePendingHails().length;
  const hasJustOpened = useTapGuard(tripId);
  const dismissTrip = (): void => driverTrip.dismissTrip(tripId);

  const footer = (
    <>
      <CommandStatus />
      {hailCount > 0 && (
        <Banner
          tone="success"
          icon="notifications"
          message={t('driver.hail.count', { count: hailCount })}
          action={{ label: t('driver.hail.view'), onPress: dismissTrip }}
        />
      )}
      <Button label={t('common.done')} disabled={hasJustOpened} onPress={dismissTrip} />
    </>
  );
  return (
    <AppScreen hasBackButton={false} footer={footer}>
      <View className="grow justify-center gap-4">{children}</View>
    </AppScreen>
  );
}

export function CollectScreen({ trip }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  const { fare, tip } = trip;
  if (fare === null || tip === null) throw new Error(`completed trip ${trip.id} has no fare or no tip`);
  const instruction = t('driver.collect', { fare: formatRupees(fare), tip: formatRupees(tip) });
  useAnnouncement(instruction);

  return (
    <TripEndScreen tripId={trip.id}>
      <AmountDue trip={trip} instruction={instruction} />
      <PaymentBreakdown trip={trip} />
    </TripEndScreen>
  );
}

export function CancelledScreen({ trip }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  return (
    <TripEndScreen tripId={trip.id}>
      <View className="items-center gap-4">
        <IconDisc icon="close" tone="error" size={80} />
        <StatusHeading
          className="text-center"
          text={t(`driver.cancelledBy.${trip.cancelledBy ?? 'system'}`)}
        />
      </View>
      <Card variant="muted">
        <TripRoute route={trip} />
      </Card>
    </TripEndScreen>
  );
}
