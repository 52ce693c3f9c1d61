import type { Coordinates, GpsFix } from '@tipahiya/shared';
import type { ForegroundLocation } from '@/device/location';
import { PICKUP } from '../addresses';
import { FakePermission } from './fake-permission';
import { ListenerSet } from './listener-set';

export class FakeLocation extends FakePermission implements ForegroundLocation {
  readonly watchers = new ListenerSet<GpsFix>();
  areServicesEnabled = true;
  position: Coordinates = PICKUP;
  /** While false, the app gets only the fixes that the test delivers, however long the test takes. */
  hasSignal = true;

  hasServicesEnabled = async () => this.areServicesEnabled;

  getCurrentFix = async () => {
    this.assertAvailable();
    if (!this.hasSignal) throw new Error('no fix is available: hasSignal is false');
    return this.createFix();
  };

  watchFixes = async (listener: (fix: GpsFix) => void) => {
    this.assertAvailable();
    if (this.hasSignal) listener(this.createFix());
    return this.watchers.add(listener);
  };

  /** Moves the phone, reports the fix to the foreground watchers, and returns it. */
  moveTo(position: Coordinates, timestampMs?: number) {
    this.position = position;
    const fix = this.createFix(timestampMs);
    this.watchers.emit(fix);
    return fix;
  }

  private createFix(timestampMs = Date.now()): GpsFix {
    return { lat: this.position.lat, lng: this.position.lng, timestampMs, accuracyM: 5 };
  }

  private assertAvailable() {
    if (this.permission !== 'granted') throw new Error(`location permission is ${this.permission}`);
    if (!this.areServicesEnabled) throw new Error('location services are disabled');
  }
}
