import { calculateDistanceKm, MAX_LOCATION_AGE_MS, type Coordinates } from '@tipahiya/shared';
import { createStore } from 'zustand';
import type { Dependencies } from '@/dependencies';
import type { PermissionStatus } from '@/device/permission';

// A smaller change is GPS noise, which would move the pickup and reload its label.
const MIN_MOVEMENT_KM = 0.02;

interface OwnLocation {
  status: 'locating' | 'located' | 'denied' | 'blocked' | 'services_off' | 'no_fix';
  position: Coordinates | null;
}

/** Reads the rider's position on demand, so that GPS is not kept on. */
export class OwnLocationService {
  readonly store = createStore<OwnLocation>(() => ({ status: 'locating', position: null }));
  private hasPrompted = false;
  /** By the wall clock, because the monotonic clock stops while the phone sleeps. */
  private locatedAtMs = 0;

  constructor(private readonly dependencies: Dependencies) {}

  /** Only the first call of a session shows the permission prompt. */
  readonly refreshPosition = (): void => {
    const { location } = this.dependencies;
    this.updatePosition(this.hasPrompted ? location.getPermission() : location.requestPermission());
    this.hasPrompted = true;
  };

  /** For the rider's own request: prompts again, or opens the settings where only those can grant access. */
  readonly requestPosition = (): void => {
    const { location, linking, crashReporter } = this.dependencies;
    const { status } = this.store.getState();
    if (status === 'blocked') linking.openAppSettings().catch(crashReporter.reportError);
    else if (status === 'services_off') linking.openLocationSettings().catch(crashReporter.reportError);
    else this.updatePosition(location.requestPermission());
  };

  private updatePosition(permission: Promise<PermissionStatus>): void {
    // An old position must not serve as the pickup while the phone waits for a fix.
    if (Date.now() - this.locatedAtMs > MAX_LOCATION_AGE_MS) {
      this.store.setState({ status: 'locating', position: null });
    }
    permission
      .then((status) => this.readLocation(status))
      .then(
        (ownLocation) => this.store.setState(ownLocation),
        () => this.store.setState({ status: 'no_fix', position: null }),
      );
  }

  private async readLocation(permission: PermissionStatus): Promise<OwnLocation> {
    const { location } = this.dependencies;
    if (permission !== 'granted') return { status: permission, position: null };
    if (!(await location.hasServicesEnabled())) return { status: 'services_off', position: null };

    const { lat, lng } = await location.getCurrentFix();
    const { position } = this.store.getState();
    const hasMoved = position === null || calculateDistanceKm(position, { lat, lng }) >= MIN_MOVEMENT_KM;
    this.locatedAtMs = Date.now();
    return { status: 'located', position: hasMoved ? { lat, lng } : position };
  }
}
