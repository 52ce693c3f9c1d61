import type { Dependencies } from '@/dependencies';
import { combineUnsubscribes, type Unsubscribe } from '@/lib/unsubscribe';
import type { DriverTripService } from './driver-trip-service';

/** Keeps the screen on during a trip. Android's lock belongs to the activity, so it is held only in the foreground. */
export function startScreenWakeLock(
  { keepAwake, appState, crashReporter }: Dependencies,
  driverTrip: DriverTripService,
): Unsubscribe {
  let isHeld = false;

  function setLock(shouldHold: boolean): void {
    if (shouldHold === isHeld) return;
    isHeld = shouldHold;
    (shouldHold ? keepAwake.activate() : keepAwake.deactivate()).catch(crashReporter.reportError);
  }

  function updateLock(): void {
    setLock(driverTrip.isOnTrip() && appState.isForeground());
  }

  updateLock();
  return combineUnsubscribes(driverTrip.store.subscribe(updateLock), appState.subscribe(updateLock), () =>
    setLock(false),
  );
}
