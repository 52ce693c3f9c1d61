import type { Trip } from '@tipahiya/shared';
import type { Unsubscribe } from '@/lib/unsubscribe';
import type { SessionServices } from '@/services/session-services';
import type { DriverNotifier } from './driver-notifier';
import type { DriverTripService } from './driver-trip-service';

/** Tells a driver who is not looking at the screen of the rider's messages and of a cancellation. */
export function startTripAlerts(
  { i18n: { t }, dependencies: { appState, haptics } }: SessionServices,
  tripStore: DriverTripService['store'],
  notifier: DriverNotifier,
): Unsubscribe {
  function alertDriver(title: string, trip: Trip): void {
    haptics.play('warning');
    notifier.speakText(title);
    if (!appState.isForeground()) notifier.showNotification('trip', { title, body: trip.pickup.text });
  }

  function announceMessages(trip: Trip, previousTrip: Trip): void {
    for (const { id, sender, phrase } of trip.messages) {
      if (sender !== 'rider' || previousTrip.messages.some((message) => message.id === id)) continue;
      alertDriver(t('common.messages.from.rider', { message: t(`common.phrases.${phrase}`) }), trip);
    }
  }

  function announceCancellation(trip: Trip, previousTrip: Trip): void {
    const { cancelledBy, status } = trip;
    if (cancelledBy === null || cancelledBy === 'driver' || status === 'completed') return;
    if (previousTrip.cancelledBy === null) alertDriver(t(`driver.cancelledBy.${cancelledBy}`), trip);
  }

  return tripStore.subscribe(({ trip }, { trip: previousTrip }) => {
    if (previousTrip === null) return;
    if (trip?.status !== previousTrip.status) notifier.dismissNotification('trip');
    if (trip?.id !== previousTrip.id) return;
    announceMessages(trip, previousTrip);
    announceCancellation(trip, previousTrip);
  });
}
