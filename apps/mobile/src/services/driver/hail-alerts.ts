import type { Hail } from '@tipahiya/shared';
import type { TFunction } from 'i18next';
import { formatDistance } from '@/lib/format';
import { combineUnsubscribes, type Unsubscribe } from '@/lib/unsubscribe';
import type { SessionServices } from '@/services/session-services';
import { loadPersistedStore } from '@/stores/persisted-store';
import type { DriverNotifier } from './driver-notifier';
import type { DriverTripService } from './driver-trip-service';
import type { HailService } from './hail-service';

// More than the number of searches that can reach one driver within a search's 90 s.
const MAX_ANNOUNCED_TRIP_COUNT = 100;

interface HailAlertOptions {
  hailStore: HailService['store'];
  notifier: DriverNotifier;
  driverTrip: DriverTripService;
}

function describePickup(t: TFunction, { pickup, pickupDistanceKm }: Hail): string {
  return t('driver.hail.summary', { pickup: pickup.text, distance: formatDistance(t, pickupDistanceKm) });
}

/** Rounds to 100 m and spells the unit out, because a speech engine may read an abbreviation letter by letter. */
function describeHailAloud(t: TFunction, { pickup, pickupDistanceKm }: Hail): string {
  const distanceM = Math.max(1, Math.round(pickupDistanceKm * 10)) * 100;
  const distance =
    distanceM < 1000
      ? t('driver.speech.metres', { distance: distanceM })
      : t('driver.speech.kilometres', { distance: (distanceM / 1000).toFixed(1) });
  return `${t('driver.hail.title')}. ${t('driver.hail.summary', { pickup: pickup.text, distance })}`;
}

/** Keeps one notification for all pending hails, and sounds and speaks once for each trip. */
export async function startHailAlerts(
  { i18n: { t }, userStorage, dependencies }: SessionServices,
  { hailStore, notifier, driverTrip }: HailAlertOptions,
): Promise<Unsubscribe> {
  const announcedStore = await loadPersistedStore<{ tripIds: string[] }>({
    storage: userStorage,
    key: 'announced-trips',
    formatVersion: 1,
    initialState: { tripIds: [] },
  });
  let shownHailIds: string | null = null;

  function announceHail(hail: Hail): void {
    announcedStore.setState(({ tripIds }) => ({
      tripIds: [...tripIds, hail.tripId].slice(-MAX_ANNOUNCED_TRIP_COUNT),
    }));
    dependencies.haptics.play('warning');
    notifier.speakText(describeHailAloud(t, hail));
  }

  function updateAlerts(): void {
    // The server hails a driver whose trip it has timed out, although the rider may still be on board.
    const hails = driverTrip.isOnTrip() ? [] : hailStore.getState().hails;
    const hailIds = hails.map((hail) => hail.id).join();
    if (hailIds === shownHailIds) return;
    shownHailIds = hailIds;

    if (hails.length === 0) {
      notifier.dismissNotification('hails');
      notifier.stopSpeech();
      return;
    }
    const newHails = hails.filter((hail) => !announcedStore.getState().tripIds.includes(hail.tripId));
    notifier.showNotification('hails', {
      title: t('driver.hail.count', { count: hails.length }),
      body: hails.map((hail) => describePickup(t, hail)).join('\n'),
      isSilent: newHails.length === 0,
    });
    newHails.forEach(announceHail);
  }

  // Withdraws a notification that a killed process left behind.
  updateAlerts();
  return combineUnsubscribes(hailStore.subscribe(updateAlerts), driverTrip.store.subscribe(updateAlerts));
}
